import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook, spacing } from '@/theme';

import { Card } from '../Card';

/** A card of rows with a divider between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card isPadded={false} style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
