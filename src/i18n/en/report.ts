export const report = {
  title: 'Situation report',
  titleWithRegion: 'Situation report: {{region}}',
  badge: 'Report',
  generate: 'Generate situation report',
  needsConnection: 'Reports need a connection.',
  share: 'Share report',
  save: 'Save report',
  remove: 'Remove report from Saved',
  aiWritten_one: 'AI-written from {{count}} item',
  aiWritten_other: 'AI-written from {{count}} items',
  disclaimer:
    'Written by {{model}} from headlines and summaries. It can be wrong, so tap a point to check its sources.',
  sections: { summary: 'Summary', key_actors: 'Key actors', risks: 'Risks', outlook: 'Outlook' },
  sources: 'Sources',
  sourceNumber: 'Source {{number}}',
  citedSources: 'Cited sources',
  citationHint: 'Shows the cited sources',
  chooseRegion: {
    title: 'Choose a region',
    message: 'A report is written from the 20 newest items of one region.',
  },
  pending: 'Writing your report. This can take a minute.',
  failed: {
    title: 'The report could not be written',
    message: 'It does not count towards your 20 reports a day.',
  },
  errors: {
    report_limit_reached: {
      title: 'Daily report limit reached',
      message: 'You can generate reports again after midnight UTC. Saved reports stay readable.',
      action: 'Open Saved',
    },
    region_empty: {
      title: 'No news for this region',
      message: 'A report needs at least one news item. Try again later, or pick another region.',
      action: 'Choose another region',
    },
    reports_disabled: {
      title: 'Reports are switched off',
      message: 'This Watchfloor server has no report model set up. Saved reports stay readable.',
      action: 'Open Saved',
    },
    pro_required: {
      title: 'Reports are part of Pro',
      message: 'Upgrade to turn a region’s latest news into a cited situation report.',
      action: 'Upgrade',
    },
    not_found: {
      title: 'This report is no longer available',
      message: 'Reports are kept for 30 days. Save a report to keep it for longer.',
      action: 'Start a new report',
    },
    unreachable: {
      title: 'No connection',
      message: 'Reports need a connection. Saved reports stay readable offline.',
      action: 'Retry',
    },
  },
} as const;
