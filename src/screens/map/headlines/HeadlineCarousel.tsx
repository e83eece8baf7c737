import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme';

import { HeadlineCard } from './HeadlineCard';
import type { StoryPin } from '../mapItems';

/** A page within this many points of its resting offset counts as settled. */
const SETTLED_TOLERANCE = 2;

interface HeadlineCarouselProps {
  pins: StoryPin[];
  activePin: StoryPin;
  onChange: (pin: StoryPin) => void;
}

export function HeadlineCarousel({ pins, activePin, onChange }: HeadlineCarouselProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const bottom = useBottomInset();
  const listRef = useRef<FlatList<StoryPin>>(null);
  const activeIndex = pins.indexOf(activePin);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: activeIndex * width, animated: false });
  }, [activeIndex, width]);

  function selectPage(index: number): void {
    const pin = pins[index];
    if (pin && pin !== activePin) onChange(pin);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.x;
    const index = Math.round(offset / width);
    if (Math.abs(offset - index * width) <= SETTLED_TOLERANCE) selectPage(index);
  }

  return (
    <FlatList
      ref={listRef}
      role="group"
      aria-label={t('map.headlines.label')}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={pins}
      // A page keeps its offset when a story arrives; the effect above follows `activePin`.
      keyExtractor={(_pin, index) => String(index)}
      getItemLayout={(_pins, index) => ({ index, length: width, offset: index * width })}
      initialNumToRender={2}
      windowSize={3}
      onScroll={handleScroll}
      style={[styles.list, { bottom }]}
      renderItem={({ item, index }) => (
        <View aria-hidden={index !== activeIndex} style={[styles.page, { width }]}>
          <HeadlineCard
            pin={item}
            position={index + 1}
            count={pins.length}
            onNext={() => selectPage((index + 1) % pins.length)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { position: 'absolute', left: 0, right: 0 },
  page: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
});
