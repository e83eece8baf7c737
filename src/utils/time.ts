import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

type Timestamp = string | number;

moment.relativeTimeRounding(Math.floor);
moment.relativeTimeThreshold('s', 60);
moment.relativeTimeThreshold('m', 60);
moment.relativeTimeThreshold('h', 24);
moment.relativeTimeThreshold('d', 31);
moment.relativeTimeThreshold('M', 12);
moment.updateLocale('en', {
  relativeTime: {
    past: (age: string) => (age === 'now' ? 'just now' : `${age} ago`),
    s: 'now',
    m: '1 min',
    mm: '%d min',
    h: '1 h',
    hh: '%d h',
    d: '1 d',
    dd: '%d d',
    M: '1 mo',
    MM: '%d mo',
    y: '1 y',
    yy: '%d y',
  },
});

/** The phone's clock can be behind the server's, and an age is never in the future. */
function clampToPast(timestamp: Timestamp, now: number): moment.Moment {
  return moment.min(moment(timestamp), moment(now));
}

/** "4 min" */
export function formatAge(timestamp: Timestamp, now: number): string {
  return clampToPast(timestamp, now).from(now, true);
}

/** "4 min ago" */
export function formatTimeAgo(timestamp: Timestamp, now: number): string {
  return clampToPast(timestamp, now).from(now);
}

/** "14:37 UTC" */
export function formatUtcTime(timestamp: Timestamp): string {
  return moment.utc(timestamp).format('HH:mm [UTC]');
}

/** "9 Jan" */
export function formatUtcDay(timestamp: Timestamp): string {
  return moment.utc(timestamp).format('D MMM');
}

/** "9 Jan 2027" */
export function formatUtcDate(timestamp: Timestamp): string {
  return moment.utc(timestamp).format('D MMM YYYY');
}

/** "9 Jan 2027, 14:37 UTC" */
export function formatUtcDateTime(timestamp: Timestamp): string {
  return `${formatUtcDate(timestamp)}, ${formatUtcTime(timestamp)}`;
}
