import { triggerHaptic } from '@/utils/haptics';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { getRowLabel, Row, type RowProps } from './Row';

interface ChoiceRowProps extends Omit<RowProps, 'trailing'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ChoiceRow({ role, isSelected, onPress, isDisabled, ...row }: ChoiceRowProps) {
  function handlePress(): void {
    triggerHaptic();
    onPress();
  }

  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="link" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textTertiary" />
  );

  return (
    <Touchable
      role={role}
      accessibilityLabel={getRowLabel(row)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <Row {...row} trailing={indicator} />
    </Touchable>
  );
}
