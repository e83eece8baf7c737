import { useTranslation } from 'react-i18next';

import { projectPosition, type WorldPoint } from '@/utils/mercator';
import { joinSentences } from '@/utils/text';

import { ClusterSymbol, listRingSegments } from './ClusterSymbol';
import { PointSymbol } from './PointSymbol';
import { ViewMarker } from './ViewMarker';
import type { MapMarker, MarkerKind } from '../geometry/clustering';
import { getTypeLabel } from '../itemLabels';
import type { PointItem } from '../mapItems';

const Z_INDEXES: Record<MarkerKind | 'highlight', number> = {
  quake: 1,
  site: 2,
  chokepoint: 3,
  story: 4,
  highlight: 5,
};
const DIMMED_OPACITY = 0.4;

// A key covers everything that affects the symbol, because Android keeps its first bitmap.
function getItemKey(item: PointItem): string {
  if (item.layer === 'quake') return `${item.id}:${item.magnitude}`;
  if (item.layer === 'story')
    return `${item.id}:${item.newsItem.threat}:${item.location.precision}`;
  return item.id;
}

function getMarkerKey({ isCluster, primaryItem, items }: MapMarker): string {
  return getItemKey(primaryItem) + (isCluster ? JSON.stringify(listRingSegments(items)) : '');
}

function getItemLabel(item: PointItem): string {
  return joinSentences(getTypeLabel(item), item.name);
}

interface SceneMarkersProps {
  markers: MapMarker[];
  highlightedItem: PointItem | undefined;
  isDimmed: boolean;
  onPress: (point: WorldPoint) => void;
}

export function SceneMarkers({ markers, highlightedItem, isDimmed, onPress }: SceneMarkersProps) {
  const { t } = useTranslation();
  const highlightedPoint = highlightedItem && projectPosition(highlightedItem.geometry.coordinates);
  const otherMarkers = markers.filter(
    ({ isCluster, primaryItem }) => isCluster || primaryItem.id !== highlightedItem?.id,
  );

  return (
    <>
      {otherMarkers.map((marker) => (
        <ViewMarker
          key={getMarkerKey(marker)}
          point={marker.point}
          accessibilityLabel={
            marker.isCluster
              ? t('map.cluster', { count: marker.items.length })
              : getItemLabel(marker.primaryItem)
          }
          opacity={isDimmed ? DIMMED_OPACITY : 1}
          zIndex={Z_INDEXES[marker.kind]}
          onPress={() => onPress(marker.point)}
        >
          {marker.isCluster ? (
            <ClusterSymbol items={marker.items} />
          ) : (
            <PointSymbol item={marker.primaryItem} />
          )}
        </ViewMarker>
      ))}
      {highlightedPoint && (
        <ViewMarker
          key={getItemKey(highlightedItem)}
          point={highlightedPoint}
          accessibilityLabel={getItemLabel(highlightedItem)}
          zIndex={Z_INDEXES.highlight}
          onPress={isDimmed ? undefined : () => onPress(highlightedPoint)}
        >
          <PointSymbol item={highlightedItem} isHighlighted />
        </ViewMarker>
      )}
    </>
  );
}
