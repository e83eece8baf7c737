import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

const BENEFITS = [
  { name: 'layers', icon: 'layers' },
  { name: 'tension', icon: 'speedometer' },
  { name: 'reports', icon: 'sparkles' },
  { name: 'alerts', icon: 'notifications' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <Text weight="semibold">{t(`paywall.benefits.${name}.title`)}</Text>
            <Text variant="label" weight="regular" color="textTertiary">
              {t(`paywall.benefits.${name}.subtitle`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
