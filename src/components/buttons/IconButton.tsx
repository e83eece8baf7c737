import { createStyleHook, radii, sizes } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Highlights the button while what it controls is in effect, such as a filter. */
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isActive,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} color={isActive ? 'link' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  active: { borderColor: colors.link, backgroundColor: colors.linkTint },
}));
