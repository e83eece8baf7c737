import { useTranslation } from 'react-i18next';

import type { SavedItem } from '@/database/savedItems';
import { useDependencies } from '@/dependencies';
import { showNotice } from '@/utils/notices';

import { formatBackup } from './backupFile';
import { formatBrief } from './formatBrief';

const EXPORT_FORMATS = {
  brief: { extension: 'md', mimeType: 'text/markdown', formatContent: formatBrief },
  backup: { extension: 'json', mimeType: 'application/json', formatContent: formatBackup },
};

/** Returns a function that opens the share sheet with `items` in the given format. */
export function useExport(items: SavedItem[]): (format: keyof typeof EXPORT_FORMATS) => void {
  const { t } = useTranslation();
  const { sharing } = useDependencies();

  return (format) => {
    const { extension, mimeType, formatContent } = EXPORT_FORMATS[format];
    const exportedAt = new Date().toISOString();
    const [date] = exportedAt.split('T');
    sharing
      .shareFile({
        name: `watchfloor-${format}-${date}.${extension}`,
        mimeType,
        content: formatContent(items, exportedAt),
      })
      .catch(() => showNotice('danger', t('saved.transfer.exportFailed')));
  };
}
