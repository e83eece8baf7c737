import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { useNow } from '@/hooks/useNow';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useIsRead } from '@/stores/readingStore';
import { spacing } from '@/theme';
import { joinSentences } from '@/utils/text';
import { formatAge, formatTimeAgo } from '@/utils/time';

import { StateMediaBadge } from '../badges/StateMediaBadge';
import { ThreatBadge } from '../badges/ThreatBadge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BookmarkButton } from './BookmarkButton';
import { NewsMetaLine } from './NewsMetaLine';

function SourceLine({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  return (
    <View style={styles.sourceLine}>
      <Text variant="caption" weight="medium" color="textSecondary">
        {item.source}
      </Text>
      {item.ownership === 'state' && <StateMediaBadge />}
      {item.sourceCount > 1 && (
        <View style={styles.sourceCount}>
          <Icon name="layers-outline" size={13} color="link" />
          <Text variant="caption" color="link">
            {t('common.sourceCount', { count: item.sourceCount })}
          </Text>
        </View>
      )}
    </View>
  );
}

export const NewsCard = memo(function NewsCard({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const openArticle = useOpenArticle();
  const isRead = useIsRead(item.id);
  const now = useNow();
  const label = joinSentences(
    t(`common.threats.${item.threat}`),
    item.title,
    item.region && t(`common.regions.${item.region}`),
    item.source,
    item.ownership === 'state' && t('common.stateMedia'),
    item.sourceCount > 1 && t('common.sourceCount', { count: item.sourceCount }),
    formatTimeAgo(item.publishedAt, now),
    isRead && t('feed.read'),
  );

  return (
    <Card isPadded={false} style={isRead && styles.readCard}>
      <Touchable
        accessibilityLabel={label}
        onPress={() => openArticle(item)}
        style={styles.content}
      >
        <NewsMetaLine
          badge={<ThreatBadge threat={item.threat} />}
          region={item.region}
          trailingText={formatAge(item.publishedAt, now)}
        />
        <Text variant="headline" color={isRead ? 'textTertiary' : 'textPrimary'}>
          {item.title}
        </Text>
        <SourceLine item={item} />
      </Touchable>
      <BookmarkButton item={item} />
    </Card>
  );
});

const styles = StyleSheet.create({
  readCard: { backgroundColor: 'transparent' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 13 },
  sourceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginRight: spacing.xxl,
  },
  sourceCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
