import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '@/dependencies';
import { useThemeName } from '@/theme';

export interface TileState {
  /** Undefined until the tiles are readable. */
  urlTemplate: string | undefined;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
  retry: () => void;
}

export function useTiles(): TileState {
  const { tileStore } = useDependencies();
  const themeName = useThemeName();
  const [progress, setProgress] = useState(0);
  const { data, isError, refetch } = useQuery({
    queryKey: ['tiles', themeName],
    queryFn: () => tileStore.prepareTiles(themeName, setProgress),
    // Keeps the map mounted, and so its camera, while another theme is prepared.
    placeholderData: keepPreviousData,
  });
  return { urlTemplate: data, progress, hasFailed: isError, retry: refetch };
}
