import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { SegmentBar } from '@/components/layout/SegmentBar';
import { StackHeader } from '@/components/layout/StackHeader';

import { CreditList } from './CreditList';
import { SourceList } from './SourceList';

const SEGMENTS = ['news', 'credits'] as const;

export function DataSourcesScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('news');

  return (
    <Screen>
      <StackHeader title={t('dataSources.title')} />
      <SegmentBar
        segments={SEGMENTS.map((value) => ({ value, label: t(`dataSources.segments.${value}`) }))}
        selectedValue={segment}
        onChange={setSegment}
      />
      {segment === 'news' ? <SourceList /> : <CreditList />}
    </Screen>
  );
}
