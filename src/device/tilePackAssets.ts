import { Asset } from 'expo-asset';

import type { ThemeName } from '@/theme/colors';
import dark from '@assets/tiles/dark.tilepack';
import light from '@assets/tiles/light.tilepack';

export function getTilePackAsset(themeName: ThemeName): Asset {
  return Asset.fromModule({ dark, light }[themeName]);
}
