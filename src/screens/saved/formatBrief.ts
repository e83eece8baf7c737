import { t } from 'i18next';

import type { NewsItem } from '@/api/types';
import { SAVED_STATES, type SavedItem } from '@/database/savedItems';
import { joinDetails } from '@/utils/text';
import { formatUtcDateTime } from '@/utils/time';

import { escapeMarkdown, formatAutolink, formatBlockquote } from './markdown';
import { getSavedTitle } from './savedItemText';

function formatNewsBlocks(item: NewsItem): string[] {
  const details = joinDetails(
    t(`common.threats.${item.threat}`),
    item.region && t(`common.regions.${item.region}`),
    item.source,
    item.ownership === 'state' && t('common.stateMedia'),
    formatUtcDateTime(item.publishedAt),
  );
  return [escapeMarkdown(details), escapeMarkdown(item.summary), formatAutolink(item.url)];
}

function formatItemBlocks(item: SavedItem): string[] {
  return [
    `### ${escapeMarkdown(getSavedTitle(item))}`,
    ...formatNewsBlocks(item.snapshot),
    item.note.trim() && formatBlockquote(t('saved.note.title'), item.note),
  ];
}

/** A Markdown document of `items` and their notes, with a section for each state. */
export function formatBrief(items: SavedItem[], exportedAt: string): string {
  const sectionBlocks = SAVED_STATES.flatMap((state) => {
    const itemBlocks = items.filter((item) => item.state === state).flatMap(formatItemBlocks);
    return itemBlocks.length > 0 ? [`## ${t(`saved.segments.${state}`)}`, ...itemBlocks] : [];
  });
  const blocks = [
    `# ${t('saved.brief.title')}`,
    t('saved.brief.exportedAt', { time: formatUtcDateTime(exportedAt) }),
    ...sectionBlocks,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
