import type { LatLng as LeafletLatLng, LeafletEventHandlerFnMap } from 'leaflet';
import { Polygon, Polyline } from 'react-leaflet';

import type { LatLng, PolygonProps, PolylineProps } from '@/device/mapPrimitives.types';

import { convertToLeaflet } from './camera';

/** Returns `paths` and their copy across the antimeridian, since Leaflet repeats only tiles. */
function repeatPaths(paths: LatLng[][]): LeafletLatLng[][][] {
  const isEastern = (paths[0]?.[0]?.longitude ?? 0) > 0;
  return [0, isEastern ? -360 : 360].map((offset) =>
    paths.map((path) =>
      path.map((point) => convertToLeaflet({ ...point, longitude: point.longitude + offset })),
    ),
  );
}

function createEventHandlers(props: PolygonProps | PolylineProps): LeafletEventHandlerFnMap {
  return {
    add: (event) => {
      if (props.testID) event.target.getElement().setAttribute('data-testid', props.testID);
    },
  };
}

export function LeafletPolygon(props: PolygonProps) {
  const { coordinates, holes = [], fillColor = 'none', strokeColor, strokeWidth = 1 } = props;
  return (
    <Polygon
      positions={repeatPaths([coordinates, ...holes])}
      pathOptions={{ color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1 }}
      eventHandlers={createEventHandlers(props)}
    />
  );
}

export function LeafletPolyline(props: PolylineProps) {
  const { coordinates, lineCap = 'round', lineDashPattern, strokeColor, strokeWidth = 1 } = props;
  return (
    <Polyline
      positions={repeatPaths([coordinates]).flat()}
      pathOptions={{ color: strokeColor, weight: strokeWidth, dashArray: lineDashPattern, lineCap }}
      eventHandlers={createEventHandlers(props)}
    />
  );
}
