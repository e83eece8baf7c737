import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { ThreatBadge } from '@/components/badges/ThreatBadge';
import { NewsMetaLine } from '@/components/news/NewsMetaLine';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SavedItem } from '@/database/savedItems';
import { useNow } from '@/hooks/useNow';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { spacing } from '@/theme';
import { joinSentences } from '@/utils/text';
import { formatTimeAgo } from '@/utils/time';

import { getSavedTitle } from './savedItemText';
import type { ItemAction } from './useItemActions';

/** The part of a saved card that opens the item. It carries the accessibility actions. */
export function SavedHeadline({ item, actions }: { item: SavedItem; actions: ItemAction[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openArticle = useOpenArticle();
  const savedAgo = t('saved.savedAgo', { timeAgo: formatTimeAgo(item.savedAt, useNow()) });
  const title = getSavedTitle(item);
  const { region } = item.snapshot;
  const { badge, badgeLabel, openItem } =
    item.kind === 'news'
      ? {
          badge: <ThreatBadge threat={item.snapshot.threat} />,
          badgeLabel: t(`common.threats.${item.snapshot.threat}`),
          openItem: () => openArticle(item.snapshot),
        }
      : {
          badge: <Badge icon="sparkles" color="link" label={t('report.badge')} />,
          badgeLabel: t('report.badge'),
          openItem: () => navigation.navigate('Report', { reportId: item.refId }),
        };

  return (
    <Touchable
      accessibilityLabel={joinSentences(
        badgeLabel,
        title,
        region && t(`common.regions.${region}`),
        savedAgo,
      )}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      onPress={openItem}
      style={styles.content}
    >
      <NewsMetaLine badge={badge} region={region} trailingText={savedAgo} />
      <Text variant="headline">{title}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 13 },
});
