import { t } from 'i18next';

import type { SituationReport } from '@/api/reports';

import { formatCitation } from './newsItems';
import { joinDetails } from './text';
import { formatUtcDateTime } from './time';

export function getReportTitle(report: SituationReport): string {
  return t('report.titleWithRegion', { region: t(`common.regions.${report.region}`) });
}

/** "AI-written from 20 items · 9 Jan 2027, 14:41 UTC" */
export function formatReportByline(report: SituationReport): string {
  return joinDetails(
    t('report.aiWritten', { count: report.sources.length }),
    formatUtcDateTime(report.createdAt),
  );
}

/** The whole report as plain text, with its numbered sources. */
export function formatReportText(report: SituationReport): string {
  const sources = report.sources.map((source, index) => `[${index + 1}] ${formatCitation(source)}`);
  return [
    `${getReportTitle(report)}\n${formatReportByline(report)}`,
    report.body,
    [t('report.sources'), ...sources].join('\n'),
  ].join('\n\n');
}
