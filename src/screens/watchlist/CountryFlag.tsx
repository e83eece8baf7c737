import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { getCountryFlag } from '@/utils/countries';

export function CountryFlag({ code }: { code: string }) {
  return (
    <Text variant="subtitle" isCentered allowFontScaling={false} aria-hidden style={styles.flag}>
      {getCountryFlag(code)}
    </Text>
  );
}

const styles = StyleSheet.create({ flag: { width: 36 } });
