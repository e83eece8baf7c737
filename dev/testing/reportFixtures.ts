import type { SituationReport } from '@/api/reports';

import { buildNewsItem } from './newsFixtures';

const SOURCES = [
  buildNewsItem({ title: 'Port closed' }),
  buildNewsItem({ title: 'Talks resume', summary: 'Envoys met in Muscat.' }),
];

export const PENDING_REPORT: SituationReport = {
  id: 'report-1',
  region: 'asia',
  status: 'pending',
  model: 'analyst-8b',
  createdAt: '2027-01-09T12:00:00Z',
  sections: [],
  body: '',
  sources: SOURCES,
  sourceIds: SOURCES.map(({ id }) => id),
};

export const READY_REPORT: SituationReport = {
  ...PENDING_REPORT,
  status: 'ready',
  sections: [
    { kind: 'summary', points: ['The port closed [1].'] },
    { kind: 'key_actors', points: ['Oman is mediating [2].'] },
    { kind: 'risks', points: ['Fuel may run short [1].'] },
    { kind: 'outlook', points: ['Delays are likely [1][2].'] },
  ],
  body: [
    'Summary\n- The port closed [1].',
    'Key actors\n- Oman is mediating [2].',
    'Risks\n- Fuel may run short [1].',
    'Outlook\n- Delays are likely [1][2].',
  ].join('\n\n'),
};
