import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a required label, and pressed and disabled states. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
