import { t } from 'i18next';

import type { SavedItem } from '@/database/savedItems';
import { getReportTitle } from '@/utils/reports';

export function getSavedTitle({ kind, snapshot }: SavedItem): string {
  return kind === 'news' ? snapshot.title : getReportTitle(snapshot);
}

export function getSavedByline({ kind, snapshot }: SavedItem): string {
  return kind === 'news'
    ? snapshot.source
    : t('common.sourceCount', { count: snapshot.sources.length });
}

export function getSearchableText(item: SavedItem): string {
  const body = item.kind === 'news' ? item.snapshot.summary : item.snapshot.body;
  return [getSavedTitle(item), getSavedByline(item), body, item.note].join(' ');
}
