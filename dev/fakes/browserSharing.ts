import type { Sharing } from '@/device/sharing.types';
import { showNotice } from '@/utils/notices';

export const browserSharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showNotice('success', 'Copied to the clipboard', { description: text });
  },

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ?? null);
      input.oncancel = () => resolve(null);
      input.click();
    });
  },
};
