import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { SegmentedControl, type SegmentedControlProps } from '../inputs/SegmentedControl';

/** A `SegmentedControl` between a screen's header and its list. */
export function SegmentBar<Value extends string>(props: SegmentedControlProps<Value>) {
  return (
    <View style={styles.bar}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
