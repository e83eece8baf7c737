import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, radii } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { Touchable } from '../Touchable';
import { getRowLabel, Row, type RowProps } from './Row';

const THUMB_SIZE = 26;
const THUMB_OFFSET = 18;
const TRACK_PADDING = 2;

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which makes one large touch target with one label. */
export function SwitchRow({ isOn, onChange, isDisabled, ...row }: SwitchRowProps) {
  function handlePress(): void {
    triggerHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      accessibilityLabel={getRowLabel(row)}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <Row {...row} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.buttonPrimary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onButton,
  },
}));
