import { READY_REPORT } from '@dev/testing/reportFixtures';
import { buildPickedFile, buildSavedItem, buildSavedNews } from '@dev/testing/savedFixtures';

import { formatBackup, readBackup } from './backupFile';

const ITEM = buildSavedNews({}, { note: 'Côte d’Ivoire\n"غزة" \\ 🚢', state: 'archived' });

function buildBackupText(...items) {
  return formatBackup(items, '2027-01-09T12:00:00.000Z');
}

test.each([
  ['as exported', (text) => text],
  ['with a byte order mark', (text) => `\uFEFF${text}`],
  ['with CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
])('a backup %s restores every field', async (_name, transformText) => {
  const items = await readBackup(buildPickedFile(transformText(buildBackupText(ITEM))));

  expect(items).toEqual([
    {
      kind: 'news',
      snapshot: ITEM.snapshot,
      note: 'Côte d’Ivoire\n"غزة" \\ 🚢',
      state: 'archived',
      savedAt: '2027-01-09T11:00:00.000Z',
    },
  ]);
});

test.each([
  ['an empty file', '', 'notJson'],
  ['a truncated file', buildBackupText(ITEM).slice(0, 200), 'notJson'],
  ['the JSON of another app', '{"items": []}', 'notBackup'],
  ['version 2', '{"format": "watchfloor-saved-items", "version": 2, "items": []}', 'newerVersion'],
  ['an ftp link', buildBackupText(buildSavedNews({ url: 'ftp://news.test/1' })), 'invalidLink'],
  ['a 501-character note', buildBackupText({ ...ITEM, note: 'a'.repeat(501) }), 'noteTooLong'],
])('%s is rejected with its cause', async (_name, text, code) => {
  await expect(readBackup(buildPickedFile(text))).rejects.toMatchObject({ code });
});

test('a backup restores a report with its sources', async () => {
  const text = buildBackupText(buildSavedItem({ kind: 'report', snapshot: READY_REPORT }));

  const [item] = await readBackup(buildPickedFile(text));

  expect(item.snapshot).toEqual(READY_REPORT);
});

test('the links of a report’s sources are checked too', async () => {
  const text = buildBackupText(buildSavedItem({ kind: 'report', snapshot: READY_REPORT }));
  const file = buildPickedFile(text.replace('https://', 'intent://'));

  await expect(readBackup(file)).rejects.toMatchObject({ code: 'invalidLink' });
});

test('a Latin-1 file is rejected instead of misread', async () => {
  const file = buildPickedFile(buildBackupText({ ...ITEM, note: 'Côte' }), 'latin1');

  await expect(readBackup(file)).rejects.toMatchObject({ code: 'notUtf8' });
});

test('an invalid field is named with its item number', async () => {
  const file = buildPickedFile(buildBackupText(ITEM, buildSavedNews({ publishedAt: 'Monday' })));

  await expect(readBackup(file)).rejects.toMatchObject({
    itemNumber: 2,
    fieldPath: 'snapshot.publishedAt',
  });
});

test('a file above 100 MB is rejected', async () => {
  const file = { ...buildPickedFile(buildBackupText()), size: 100_000_001 };

  await expect(readBackup(file)).rejects.toMatchObject({ code: 'tooLarge' });
});
