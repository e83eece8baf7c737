import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, radii, sizes, spacing, useColors } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = variant === 'secondary' ? 'textPrimary' : 'onButton';

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text weight="semibold" color={contentColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.buttonPrimary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.buttonDestructive },
  label: { flexShrink: 1 },
}));
