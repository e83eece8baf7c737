import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import iconPaths from '@assets/map/icon-paths.json';

interface MapIconProps {
  /** A layer, or `radar` for the app's mark. */
  name: keyof typeof iconPaths;
  size: number;
  color: string;
}

export function MapIcon({ name, size, color }: MapIconProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={iconPaths[name]} fill={color} />
      </Svg>
    </View>
  );
}
