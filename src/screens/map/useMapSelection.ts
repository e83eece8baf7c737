import { useState } from 'react';

import type { Region } from '@/api/types';
import { projectPosition, type WorldPoint } from '@/utils/mercator';

import type { CameraRequest } from './canvas/useCamera';
import { createItemTarget, createRegionTarget } from './geometry/cameraTargets';
import type { CameraTarget } from './geometry/viewport';
import type { Feature, MapItem, StoryPin } from './mapItems';

/** Holds ids, so that an item that leaves the data also leaves the selection. */
interface Selection {
  candidateIds: string[];
  featureId?: string;
  /** What has to stay visible above the sheet. */
  target: CameraTarget;
}

export interface MapSelection {
  /** The items under an ambiguous tap, or empty. */
  candidates: MapItem[];
  feature: Feature | undefined;
  activeStory: StoryPin | undefined;
  cameraRequest: CameraRequest | undefined;
  selectTappedItems: (items: MapItem[], point: WorldPoint) => void;
  /** Without `item`, returns to the list of candidates. */
  selectCandidate: (item?: MapItem) => void;
  /** Selects `item` and zooms to it. */
  focusItem: (item: MapItem) => void;
  focusRegion: (region: Region) => void;
  /** Selects `pin` and pans to it if it is out of view. */
  revealStory: (pin: StoryPin) => void;
  clearSelection: () => void;
  setSheetHeight: (height: number) => void;
}

export function useMapSelection(items: MapItem[]): MapSelection {
  const [selection, setSelection] = useState<Selection>();
  const [activeStoryId, setActiveStoryId] = useState<string>();
  const [cameraRequest, setCameraRequest] = useState<CameraRequest>();
  const pins = items.filter((item) => item.layer === 'story');
  const selectedItem = findItem(selection?.featureId);

  function findItem(id: string | undefined): MapItem | undefined {
    return items.find((item) => item.id === id);
  }

  function openSheet(nextSelection: Selection): void {
    setSelection(nextSelection);
    // An open sheet reports no layout when its new content has the same height.
    if (selection) setCameraRequest({ ...cameraRequest, target: nextSelection.target });
  }

  function selectItem(item: MapItem, target: CameraTarget, candidateIds: string[] = []): void {
    if (item.layer !== 'story') return openSheet({ candidateIds, featureId: item.id, target });
    setSelection(undefined);
    setActiveStoryId(item.id);
    setCameraRequest({ target });
  }

  return {
    candidates: selection?.candidateIds.flatMap((id) => findItem(id) ?? []) ?? [],
    feature: selectedItem?.layer === 'story' ? undefined : selectedItem,
    activeStory: pins.find((pin) => pin.id === activeStoryId) ?? pins[0],
    cameraRequest,
    selectTappedItems(tappedItems, point) {
      const [firstItem] = tappedItems;
      const target: CameraTarget = { type: 'reveal', point };
      if (!firstItem) setSelection(undefined);
      else if (tappedItems.length === 1) selectItem(firstItem, target);
      else openSheet({ candidateIds: tappedItems.map(({ id }) => id), target });
    },
    selectCandidate(item) {
      if (!selection) return;
      if (item) selectItem(item, selection.target, selection.candidateIds);
      else openSheet({ ...selection, featureId: undefined });
    },
    focusItem: (item) => selectItem(item, createItemTarget(item)),
    focusRegion: (region) => setCameraRequest({ target: createRegionTarget(region) }),
    revealStory: (pin) =>
      selectItem(pin, { type: 'reveal', point: projectPosition(pin.geometry.coordinates) }),
    clearSelection: () => setSelection(undefined),
    setSheetHeight(sheetHeight) {
      if (selection) setCameraRequest({ target: selection.target, sheetHeight });
    },
  };
}
