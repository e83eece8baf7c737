import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createStyleHook, radii, spacing } from '@/theme';

export function SourceNumber({ number }: { number: number }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="badge" color="link" isCentered isTabular>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.linkTint,
  },
}));
