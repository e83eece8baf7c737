import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { triggerHaptic } from '@/utils/haptics';

import { findColumnIndex } from './chartGeometry';

// Below the stack navigator's 5 points, so that scrubbing near the left edge does not go back.
const SCRUB_OFFSET = 4;
const SCROLL_OFFSET = 8;

interface ScrubState {
  gesture: ComposedGesture;
  selectedIndex: number | null;
}

/** A sideways drag or a tap selects a column, and a second tap clears it. A vertical drag scrolls. */
export function useScrubGesture(columnCount: number, width: number): ScrubState {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function selectIndex(index: number | null): void {
    if (index !== selectedIndex) triggerHaptic();
    setSelectedIndex(index);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_OFFSET, SCRUB_OFFSET])
    .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
    .onUpdate(({ x }) => selectIndex(findColumnIndex(x, columnCount, width)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_OFFSET)
    .onStart(({ x }) => {
      const index = findColumnIndex(x, columnCount, width);
      selectIndex(index === selectedIndex ? null : index);
    });

  return { gesture: Gesture.Race(pan, tap), selectedIndex };
}
