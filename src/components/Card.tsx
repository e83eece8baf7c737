import { View, type ViewProps } from 'react-native';

import { createStyleHook, radii, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** Turn it off for content that reaches the card's edges. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
}));
