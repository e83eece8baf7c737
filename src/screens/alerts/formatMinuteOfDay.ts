import moment from 'moment';

import { MINUTE_MS } from '@/utils/time';

/** 1320 is "22:00". */
export function formatMinuteOfDay(minute: number): string {
  return moment.utc(minute * MINUTE_MS).format('HH:mm');
}
