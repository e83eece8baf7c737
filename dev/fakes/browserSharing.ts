import type { Sharing } from '@/device/sharing.types';
import { showNotice } from '@/utils/notices';

export const browserSharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showNotice('success', 'Copied to the clipboard', { description: text });
  },
};
