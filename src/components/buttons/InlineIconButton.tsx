import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, sizes } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface InlineIconButtonProps {
  icon: IconName;
  color?: ColorName;
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An icon button without a background, for use inside a card or a field. */
export function InlineIconButton({
  icon,
  color = 'textTertiary',
  style,
  ...props
}: InlineIconButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
