import { t } from 'i18next';

import type { SituationReport } from '@/api/reports';
import type { NewsItem } from '@/api/types';
import { SAVED_STATES, type SavedItem } from '@/database/savedItems';
import { formatReportByline } from '@/utils/reports';
import { joinDetails } from '@/utils/text';
import { formatUtcDateTime } from '@/utils/time';

import { escapeMarkdown, formatAutolink, formatBlockquote } from './markdown';
import { getSavedTitle } from '../savedItemText';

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

function formatReportBlocks(report: SituationReport): string[] {
  const sectionBlocks = report.sections.flatMap(({ kind, points }) => [
    `#### ${t(`report.sections.${kind}`)}`,
    points.map((point) => `- ${escapeMarkdown(point)}`).join('\n'),
  ]);
  const sourceLines = report.sources.map(({ title, source, publishedAt, url }, index) => {
    const details = joinDetails(title, source, formatUtcDateTime(publishedAt));
    return `${index + 1}. ${escapeMarkdown(details)} ${formatAutolink(url)}`;
  });
  return [
    formatReportByline(report),
    ...sectionBlocks,
    `#### ${t('report.sources')}`,
    sourceLines.join('\n'),
  ];
}

function formatItemBlocks(item: SavedItem): string[] {
  return [
    `### ${escapeMarkdown(getSavedTitle(item))}`,
    ...(item.kind === 'news' ? formatNewsBlocks(item.snapshot) : formatReportBlocks(item.snapshot)),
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
