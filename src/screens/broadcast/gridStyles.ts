import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const COLUMN_COUNT = 2;
const COLUMN_GAP = 10;

/** Cells have a fixed width, so that a single tile in the last row does not stretch. */
export const gridStyles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -COLUMN_GAP / 2 },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: COLUMN_GAP / 2 },
  card: { flexGrow: 1 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
