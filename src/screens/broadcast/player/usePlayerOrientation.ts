import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDependencies } from '@/dependencies';

interface PlayerOrientation {
  isLandscape: boolean;
  rotateScreen: () => void;
}

/** Lets the screen rotate while it is focused. Every other screen is portrait. */
export function usePlayerOrientation(): PlayerOrientation {
  const { orientation } = useDependencies();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  useFocusEffect(
    useCallback(() => {
      orientation.setMode('automatic');
      return () => orientation.setMode('portrait');
    }, [orientation]),
  );

  return {
    isLandscape,
    rotateScreen: () => orientation.setMode(isLandscape ? 'portrait' : 'landscape'),
  };
}
