import { Share } from 'react-native';

import type { Sharing } from './sharing.types';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
