import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TierLevel } from '@/api/tension';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { TIER_COLORS, TIER_LEVELS } from './tierLevels';

function TierRuleRow({ level }: { level: TierLevel }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.ruleRow}>
      <Text weight="semibold" color={TIER_COLORS[level]} isTabular style={styles.tierName}>
        {level} {t(`tension.tier.labels.level${level}`)}
      </Text>
      <Text color="textSecondary" style={styles.rule}>
        {t(`tension.method.tierRules.level${level}`)}
      </Text>
    </View>
  );
}

export function MethodExplanation() {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('tension.method.introduction')}</Text>
      <Section title={t('tension.pairs.title')}>
        <Text color="textSecondary">{t('tension.method.pairs')}</Text>
        <Text color="textSecondary">{t('tension.method.usualWeek')}</Text>
      </Section>
      <Section title={t('tension.tier.title')}>
        {TIER_LEVELS.map((level) => (
          <TierRuleRow key={level} level={level} />
        ))}
      </Section>
      <Section title={t('tension.activity.title')}>
        <Text color="textSecondary">{t('tension.method.activity')}</Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  ruleRow: { flexDirection: 'row', gap: spacing.md },
  tierName: { minWidth: 84 },
  rule: { flex: 1 },
});
