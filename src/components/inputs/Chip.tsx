import { View } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  /** `radio` for one choice among several, `checkbox` for any number, `button` for an action. */
  role: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  role,
  onPress,
  isSelected = false,
  isDisabled,
  icon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onButton' : 'textSecondary';

  function handlePress(): void {
    triggerHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={contentColor} />}
        <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.buttonPrimary, backgroundColor: colors.buttonPrimary },
  label: { flexShrink: 1 },
}));
