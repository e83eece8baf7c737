import { useIsAppActive } from './useIsAppActive';

/** The phone's IANA time zone, read again on each return from the background. */
export function useTimeZone(): string {
  // The subscription re-renders the caller when the app state changes.
  useIsAppActive();
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
