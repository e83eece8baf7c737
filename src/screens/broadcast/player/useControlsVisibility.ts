import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const HIDE_DELAY_MS = 4000;

interface ControlsVisibility {
  areControlsVisible: boolean;
  toggleControls: () => void;
}

/** While `canHide`, hides the controls after a delay, unless a screen reader is on. */
export function useControlsVisibility(canHide: boolean): ControlsVisibility {
  const [isHidden, setIsHidden] = useState(false);
  if (isHidden && !canHide) setIsHidden(false);

  useEffect(() => {
    if (!canHide || isHidden) return;
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) setIsHidden(true);
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canHide, isHidden]);

  return { areControlsVisible: !isHidden, toggleControls: () => setIsHidden(!isHidden) };
}
