import { create } from 'zustand';

import type { Layer } from '@/api/features';
import { toggleValue } from '@/utils/arrays';

interface LayerState {
  /** Hidden instead of visible layers are stored, so that a purchase shows the Pro layers. */
  hiddenLayers: Layer[];
}

export const useLayerStore = create<LayerState>(() => ({ hiddenLayers: [] }));

export function toggleLayer(layer: Layer): void {
  useLayerStore.setState((state) => ({ hiddenLayers: toggleValue(state.hiddenLayers, layer) }));
}
