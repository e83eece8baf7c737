import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@/api/types';
import { Row } from '@/components/rows/Row';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/useNow';
import { joinDetails, joinSentences } from '@/utils/text';
import { formatTimeAgo } from '@/utils/time';

import { SourceNumber } from './SourceNumber';

interface SourceRowProps {
  number: number;
  item: NewsItem;
  onPress: () => void;
}

export function SourceRow({ number, item, onPress }: SourceRowProps) {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    item.source,
    item.ownership === 'state' && t('common.stateMedia'),
    formatTimeAgo(item.publishedAt, useNow()),
  );

  return (
    <Touchable
      accessibilityLabel={joinSentences(t('report.sourceNumber', { number }), item.title, subtitle)}
      onPress={onPress}
    >
      <Row leading={<SourceNumber number={number} />} title={item.title} subtitle={subtitle} />
    </Touchable>
  );
}
