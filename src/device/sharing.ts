import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './sharing.types';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    // The receiving app may read the file after the sheet closes, so the system evicts it later.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // No MIME filter: Android file providers often report JSON as application/octet-stream.
    return (await File.pickFileAsync({ multipleFiles: false })).result;
  },
};
