import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThreatBadge } from '@/components/badges/ThreatBadge';
import { GlassView } from '@/components/GlassView';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/useNow';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { radii, sizes, spacing } from '@/theme';
import { joinDetails, joinSentences } from '@/utils/text';
import { formatAge } from '@/utils/time';

import { getTypeLabel } from '../itemLabels';
import type { StoryPin } from '../mapItems';

/** With two lines of headline, at font scale 1. */
export const HEADLINE_CARD_HEIGHT = 98;

interface HeadlineCardProps {
  pin: StoryPin;
  /** Counted from 1. */
  position: number;
  count: number;
  onNext: () => void;
}

export function HeadlineCard({ pin, position, count, onNext }: HeadlineCardProps) {
  const { t } = useTranslation();
  const openArticle = useOpenArticle();
  const now = useNow();
  const { newsItem, location } = pin;
  const details = joinDetails(
    location.name,
    location.precision === 'country' && t('map.headlines.countryLevel'),
    formatAge(newsItem.publishedAt, now),
  );

  return (
    <GlassView style={styles.card}>
      <Touchable
        accessibilityLabel={joinSentences(newsItem.title, getTypeLabel(pin), details)}
        onPress={() => openArticle(newsItem)}
        style={styles.content}
      >
        <View style={styles.metaLine}>
          <ThreatBadge threat={newsItem.threat} />
          <Text variant="caption" color="textTertiary" style={styles.details}>
            {details}
          </Text>
        </View>
        <Text variant="headline" numberOfLines={2}>
          {newsItem.title}
        </Text>
      </Touchable>
      {count > 1 && (
        <Touchable
          accessibilityLabel={t('map.headlines.next', { position, count })}
          onPress={onNext}
          style={styles.nextButton}
        >
          <Text variant="caption" color="textTertiary" isTabular maxFontSizeMultiplier={1.2}>
            {position}/{count}
          </Text>
          <Icon name="chevron-forward" size={13} color="textTertiary" />
        </Touchable>
      )}
    </GlassView>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: HEADLINE_CARD_HEIGHT, borderRadius: radii.card },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  metaLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: sizes.touchTarget + spacing.xs,
  },
  details: { flex: 1 },
  nextButton: {
    position: 'absolute',
    right: 0,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
  },
});
