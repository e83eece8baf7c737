import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, isDisabled }: TextButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="label" color="link">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
