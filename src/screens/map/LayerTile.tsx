import { StyleSheet, View } from 'react-native';

import type { Layer } from '@/api/features';
import { applyOpacity, radii } from '@/theme';
import { useLayerColors } from '@/theme/layerColors';

import { MapIcon } from './MapIcon';

export function LayerTile({ layer, size = 32 }: { layer: Layer; size?: number }) {
  const color = useLayerColors()[layer];
  return (
    <View style={[styles.tile, { width: size, backgroundColor: applyOpacity(color) }]}>
      <MapIcon name={layer} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
