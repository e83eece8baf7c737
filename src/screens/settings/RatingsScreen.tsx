import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { THREATS } from '@/api/types';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { ThreatBadge } from '@/components/ThreatBadge';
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
