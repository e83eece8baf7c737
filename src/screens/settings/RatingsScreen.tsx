import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { THREATS } from '@/api/types';
import { ThreatBadge } from '@/components/badges/ThreatBadge';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Section } from '@/components/layout/Section';
import { StackHeader } from '@/components/layout/StackHeader';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { TextSections } from './TextSections';

export function RatingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('ratings.title')} />
      <ScreenScrollView tabIndex={0}>
        <Text color="textSecondary">{t('ratings.introduction')}</Text>
        <Section title={t('ratings.levelsTitle')}>
          <RowGroup>
            {THREATS.map((threat) => (
              <View key={threat} accessible style={styles.level}>
                <ThreatBadge threat={threat} />
                <Text>{t(`ratings.levels.${threat}`)}</Text>
              </View>
            ))}
          </RowGroup>
        </Section>
        <TextSections sections={t('ratings.sections', { returnObjects: true })} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  level: { alignItems: 'flex-start', gap: spacing.sm, paddingVertical: spacing.md },
});
