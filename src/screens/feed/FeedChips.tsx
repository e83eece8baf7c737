import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type Region, REGIONS } from '@/api/types';
import { Chip } from '@/components/inputs/Chip';
import { updateFeedFilter, useFeedFilterStore } from '@/stores/feedFilterStore';
import { countWatchlistEntries, useWatchlistStore } from '@/stores/watchlistStore';
import { spacing } from '@/theme';

export function FeedChips() {
  const { t } = useTranslation();
  const { region: selectedRegion, isWatchlistOnly } = useFeedFilterStore();
  const hasWatchlist = useWatchlistStore(countWatchlistEntries) > 0;
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [chipCenters, setChipCenters] = useState<Partial<Record<Region, number>>>({});
  const selectedCenter = (selectedRegion && chipCenters[selectedRegion]) ?? 0;

  // "Related news" on the map can select a chip that is off screen.
  useEffect(() => {
    const x = Math.max(0, selectedCenter - windowWidth / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedCenter, windowWidth]);

  function recordChipCenter(region: Region, event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    setChipCenters((centers) => ({ ...centers, [region]: x + width / 2 }));
  }

  const watchlistChip = (
    <Chip
      role="radio"
      icon={isWatchlistOnly ? 'star' : 'star-outline'}
      label={t('watchlist.title')}
      isSelected={isWatchlistOnly}
      onPress={() => updateFeedFilter({ region: null, isWatchlistOnly: true })}
    />
  );

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <Chip
          role="radio"
          label={t('feed.allRegions')}
          isSelected={selectedRegion === null && !isWatchlistOnly}
          onPress={() => updateFeedFilter({ region: null, isWatchlistOnly: false })}
        />
        {hasWatchlist && watchlistChip}
        {REGIONS.map((region) => (
          <View key={region} onLayout={(event) => recordChipCenter(region, event)}>
            <Chip
              role="radio"
              label={t(`common.regions.${region}`)}
              isSelected={region === selectedRegion}
              onPress={() => updateFeedFilter({ region, isWatchlistOnly: false })}
            />
          </View>
        ))}
        {!hasWatchlist && watchlistChip}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 6 },
});
