import type { LeafletEventHandlerFnMap } from 'leaflet';
import { Polygon, Polyline } from 'react-leaflet';

import type { PolygonProps, PolylineProps } from '@/device/mapPrimitives.types';

import { convertToLeaflet } from './camera';

function createEventHandlers(props: PolygonProps | PolylineProps): LeafletEventHandlerFnMap {
  return {
    add: (event) => {
      if (props.testID) event.target.getElement().setAttribute('data-testid', props.testID);
    },
    click: () => {
      // Android reports a press only on a tappable shape.
      if (props.tappable) props.onPress?.();
    },
  };
}

export function LeafletPolygon(props: PolygonProps) {
  const { coordinates, holes = [], fillColor = 'none', strokeColor, strokeWidth = 1 } = props;
  return (
    <Polygon
      positions={[coordinates, ...holes].map((ring) => ring.map(convertToLeaflet))}
      pathOptions={{ color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1 }}
      eventHandlers={createEventHandlers(props)}
    />
  );
}

export function LeafletPolyline(props: PolylineProps) {
  const { coordinates, lineCap = 'round', lineDashPattern, strokeColor, strokeWidth = 1 } = props;
  return (
    <Polyline
      positions={coordinates.map(convertToLeaflet)}
      pathOptions={{ color: strokeColor, weight: strokeWidth, dashArray: lineDashPattern, lineCap }}
      eventHandlers={createEventHandlers(props)}
    />
  );
}
