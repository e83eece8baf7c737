import '@/i18n';

import { READY_REPORT } from '@dev/testing/reportFixtures';
import { buildSavedItem, buildSavedNews } from '@dev/testing/savedFixtures';

import { formatBrief } from './formatBrief';
import { escapeMarkdown, formatAutolink } from './markdown';

test('a brief gives each item its citation and note', () => {
  const item = buildSavedNews(
    {
      title: 'Port closed',
      summary: 'No ship has left.',
      url: 'https://news.test/port',
      publishedAt: '2027-01-08T09:30:00Z',
    },
    { note: 'Verify\n# today', state: 'archived' },
  );

  expect(formatBrief([item], '2027-01-09T12:00:00Z').split('\n\n')).toEqual([
    '# Watchfloor brief',
    'Exported 9 Jan 2027, 12:00 UTC',
    '## Archived',
    '### Port closed',
    'Low · Europe · Sample Wire · 8 Jan 2027, 09:30 UTC',
    'No ship has left.',
    '<https://news.test/port>',
    '> **Note:** Verify\n>\n> \\# today\n',
  ]);
});

test('a brief gives a report its AI label, sections and numbered sources', () => {
  const item = buildSavedItem({ kind: 'report', snapshot: READY_REPORT });

  const brief = formatBrief([item], '2027-01-09T12:00:00Z');

  expect(brief).toContain('### Situation report: Asia\n\nAI-written from 2 items');
  expect(brief).toContain('#### Key actors\n\n- Oman is mediating \\[2\\].');
  expect(brief).toContain(
    '\n2. Talks resume · Sample Wire · 9 Jan 2027, 11:58 UTC <https://news.test/2>',
  );
});

test.each([
  ['![map](https://news.test/a.png)', '!\\[map\\](https://news.test/a.png)'],
  ['<b>Q&A</b>', '\\<b\\>Q\\&A\\</b\\>'],
  ['*urgent* `now`', '\\*urgent\\* \\`now\\`'],
  ['One\n## Two', 'One \\#\\# Two'],
  ['    - 3 killed', '\\- 3 killed'],
  ['2026. A review', '2026\\. A review'],
])('%j stays text in Markdown', (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected);
});

test('a URL cannot end its autolink', () => {
  expect(formatAutolink('https://news.test/a b>c')).toBe('<https://news.test/a%20b%3Ec>');
});
