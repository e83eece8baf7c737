import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { spacing } from '@/theme';

import { CreditList } from './CreditList';
import { SourceList } from './SourceList';

const SEGMENTS = ['news', 'credits'] as const;

export function DataSourcesScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('news');

  return (
    <Screen>
      <StackHeader title={t('dataSources.title')} />
      <View style={styles.segments}>
        <SegmentedControl
          segments={SEGMENTS.map((value) => ({ value, label: t(`dataSources.segments.${value}`) }))}
          selectedValue={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'news' ? <SourceList /> : <CreditList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
