import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { getRowLabel, Row, type RowProps } from './Row';

interface LinkRowProps extends RowProps {
  onPress: () => void;
  isDisabled?: boolean;
}

export function LinkRow({ onPress, isDisabled, ...row }: LinkRowProps) {
  return (
    <Touchable
      accessibilityLabel={getRowLabel(row)}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Row trailing={<Icon name="chevron-forward" size={16} color="textTertiary" />} {...row} />
    </Touchable>
  );
}
