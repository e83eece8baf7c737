import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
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

type Scope = 'all' | 'watchlist' | Region;

function ScopeChip({ scope, isSelected }: { scope: Scope; isSelected: boolean }) {
  const { t } = useTranslation();
  const isWatchlist = scope === 'watchlist';
  const region = scope === 'all' || isWatchlist ? null : scope;
  const watchlistIcon = isSelected ? 'star' : 'star-outline';
  const scopeLabel = t(isWatchlist ? 'watchlist.title' : 'feed.allRegions');

  return (
    <Chip
      role="radio"
      icon={isWatchlist ? watchlistIcon : undefined}
      label={region ? t(`common.regions.${region}`) : scopeLabel}
      isSelected={isSelected}
      onPress={() => updateFeedFilter({ region, isWatchlistOnly: isWatchlist })}
    />
  );
}

export function FeedChips() {
  const { region, isWatchlistOnly } = useFeedFilterStore();
  const hasWatchlist = useWatchlistStore(countWatchlistEntries) > 0;
  const scopes: Scope[] = hasWatchlist
    ? ['all', 'watchlist', ...REGIONS]
    : ['all', ...REGIONS, 'watchlist'];
  const selectedScope = isWatchlistOnly ? 'watchlist' : (region ?? 'all');

  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [chipCenters, setChipCenters] = useState<Partial<Record<Scope, number>>>({});
  const selectedCenter = chipCenters[selectedScope] ?? 0;

  // "Related news" on the map can select a chip that is off screen.
  useFocusEffect(
    useCallback(() => {
      const x = Math.max(0, selectedCenter - windowWidth / 2);
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }, [isMotionReduced, selectedCenter, windowWidth]),
  );

  function recordChipCenter(scope: Scope, event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    setChipCenters((centers) => ({ ...centers, [scope]: x + width / 2 }));
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {scopes.map((scope) => (
          <View key={scope} onLayout={(event) => recordChipCenter(scope, event)}>
            <ScopeChip scope={scope} isSelected={scope === selectedScope} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 6 },
});
