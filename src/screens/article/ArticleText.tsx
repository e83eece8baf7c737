import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { ThreatBadge } from '@/components/badges/ThreatBadge';
import { NewsMetaLine } from '@/components/news/NewsMetaLine';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { Byline } from './Byline';

interface ArticleTextProps {
  item: NewsItem;
  isFirstReport: boolean;
}

export function ArticleText({ item, isFirstReport }: ArticleTextProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <NewsMetaLine badge={<ThreatBadge threat={item.threat} />} region={item.region} />
      <Text role="heading" variant="subtitle" selectable>
        {item.title}
      </Text>
      <Byline item={item} isFirstReport={isFirstReport} />
      <Text color={item.summary ? 'textSecondary' : 'textTertiary'} selectable>
        {item.summary || t('article.noSummary', { source: item.source })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
