import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyleHook, radii, sizes, spacing } from '@/theme';

import { formatMinuteOfDay } from './formatMinuteOfDay';

const HOUR_START_MINUTES = Array.from({ length: 24 }, (_, hour) => hour * 60);

interface HourGridProps {
  selectedMinute: number;
  disabledMinute: number;
  onSelect: (minute: number) => void;
}

export function HourGrid({ selectedMinute, disabledMinute, onSelect }: HourGridProps) {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.grid}>
      {HOUR_START_MINUTES.map((minute) => {
        const label = formatMinuteOfDay(minute);
        const isSelected = minute === selectedMinute;
        return (
          <Touchable
            key={minute}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            disabled={minute === disabledMinute}
            onPress={() => onSelect(minute)}
            style={[styles.cell, isSelected && styles.selectedCell]}
          >
            <Text weight="medium" color={isSelected ? 'onButton' : 'textPrimary'} isTabular>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
  cell: {
    flexGrow: 1,
    minWidth: '21%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedCell: { borderColor: colors.buttonPrimary, backgroundColor: colors.buttonPrimary },
}));
