import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { spacing } from '@/theme';
import { joinSentences } from '@/utils/text';
import { formatUtcTime } from '@/utils/time';

import { Byline } from './Byline';

const COLLAPSED_ROW_COUNT = 3;

function StoryItemRow({ item, isFirstReport }: { item: NewsItem; isFirstReport: boolean }) {
  const { t } = useTranslation();
  const openArticle = useOpenArticle();
  const label = joinSentences(
    isFirstReport && t('article.firstReport'),
    item.title,
    item.source,
    item.ownership === 'state' && t('common.stateMedia'),
    formatUtcTime(item.publishedAt),
  );

  return (
    <Touchable accessibilityLabel={label} onPress={() => openArticle(item)} style={styles.row}>
      <View style={styles.text}>
        <Text>{item.title}</Text>
        <Byline item={item} isFirstReport={isFirstReport} />
      </View>
      <Icon name="chevron-forward" size={16} color="textTertiary" />
    </Touchable>
  );
}

interface StoryItemListProps {
  items: NewsItem[];
  firstReportId: string | undefined;
}

export function StoryItemList({ items, firstReportId }: StoryItemListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: isExpanded ? t('article.showFewer') : t('article.showAll', { count: items.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      title={t('article.alsoReportedBy')}
      action={items.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
    >
      <RowGroup>
        {visibleItems.map((item) => (
          <StoryItemRow key={item.id} item={item} isFirstReport={item.id === firstReportId} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
