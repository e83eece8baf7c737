import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '@/api/features';
import { applyOpacity, radii } from '@/theme';
import { useLayerColors } from '@/theme/layerColors';

const LAYER_ICONS: Record<Layer, keyof typeof MaterialCommunityIcons.glyphMap> = {
  conflict: 'sword-cross',
  base: 'shield-star',
  chokepoint: 'anchor',
  quake: 'pulse',
  nuclear: 'radioactive',
  pipeline: 'pipe',
  cable: 'transit-connection-variant',
  cyber: 'bug',
  movement: 'navigation-variant',
  energy: 'lightning-bolt',
};

export function LayerIcon({ layer, size, color }: { layer: Layer; size: number; color: string }) {
  return <MaterialCommunityIcons name={LAYER_ICONS[layer]} size={size} color={color} aria-hidden />;
}

export function LayerTile({ layer, size = 32 }: { layer: Layer; size?: number }) {
  const color = useLayerColors()[layer];
  return (
    <View style={[styles.tile, { width: size, backgroundColor: applyOpacity(color) }]}>
      <LayerIcon layer={layer} size={Math.round(size * 0.56)} color={color} />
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
