import { formatTimeAgo } from './time';

const NOW = Date.parse('2027-01-09T12:00:00Z');

test.each([
  ['2027-01-09T11:59:30Z', 'just now'],
  ['2027-01-09T11:01:00Z', '59 min ago'],
  ['2027-01-09T10:01:00Z', '1 h ago'],
  ['2027-01-07T12:00:00Z', '2 d ago'],
])('%s reads "%s" at noon', (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, NOW)).toBe(expectedText);
});

test('a time ahead of the phone clock reads "just now"', () => {
  expect(formatTimeAgo('2027-01-09T12:05:00Z', NOW)).toBe('just now');
});
