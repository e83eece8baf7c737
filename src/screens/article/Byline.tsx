import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { Badge } from '@/components/badges/Badge';
import { StateMediaBadge } from '@/components/badges/StateMediaBadge';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';
import { formatTimeAgo, formatUtcDate, formatUtcDateTime, formatUtcTime } from '@/utils/time';

interface BylineProps {
  item: NewsItem;
  isFirstReport: boolean;
}

export function Byline({ item, isFirstReport }: BylineProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isToday = formatUtcDate(item.publishedAt) === formatUtcDate(now);
  const utcTime = isToday ? formatUtcTime(item.publishedAt) : formatUtcDateTime(item.publishedAt);

  return (
    <View style={styles.byline}>
      <Text variant="caption" color="textTertiary">
        {joinDetails(item.source, formatTimeAgo(item.publishedAt, now), utcTime)}
      </Text>
      {item.ownership === 'state' && <StateMediaBadge />}
      {isFirstReport && <Badge label={t('article.firstReport')} color="link" icon="flash" />}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
