import { useIsAppActive } from './useIsAppActive';

/** The phone's IANA time zone, read again on each return from the background. */
export function useTimeZone(): string {
  useIsAppActive();
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
