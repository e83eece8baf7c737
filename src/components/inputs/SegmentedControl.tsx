import { View } from 'react-native';

import { createStyleHook, radii, sizes } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectSegment(value: Value): void {
    triggerHaptic();
    onChange(value);
  }

  return (
    <View role="tablist" style={styles.control}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => selectSegment(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text weight="medium" color={isSelected ? 'textPrimary' : 'textSecondary'} isCentered>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  control: {
    flexDirection: 'row',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.tile },
  selected: { backgroundColor: colors.linkTint },
}));
