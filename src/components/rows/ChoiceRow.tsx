import { triggerHaptic } from '@/utils/haptics';

import { SelectionIcon } from '../inputs/SelectionIcon';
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

  return (
    <Touchable
      role={role}
      accessibilityLabel={getRowLabel(row)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <Row {...row} trailing={<SelectionIcon isSelected={isSelected} />} />
    </Touchable>
  );
}
