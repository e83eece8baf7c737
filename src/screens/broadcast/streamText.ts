import { t } from 'i18next';
import moment from 'moment';

import type { Stream } from '@/api/streams';
import { getCountryName } from '@/utils/countries';
import { joinDetails } from '@/utils/text';

/** A channel is known by its name, and a webcam by its city. */
export function describeStream(stream: Stream): { title: string; subtitle: string } {
  return stream.kind === 'channel'
    ? { title: stream.name, subtitle: joinDetails(stream.place, stream.language) }
    : { title: stream.place, subtitle: stream.name };
}

/** "15:04 local", or null for a stream without a time zone. */
export function formatLocalTime({ utcOffsetMinutes }: Stream, now: number): string | null {
  if (utcOffsetMinutes === null) return null;
  const time = moment.utc(now).add(utcOffsetMinutes, 'minutes').format('HH:mm');
  return t('broadcast.localTime', { time });
}

export function getSearchableText({ id, name, place, countryCode, language }: Stream): string {
  // `id` supplies the ASCII spelling of a letter that has no accent to remove, as in Tromsø.
  return joinDetails(id, name, place, getCountryName(countryCode), language);
}
