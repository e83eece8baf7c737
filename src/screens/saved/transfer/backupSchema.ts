import * as v from 'valibot';

import { SECTION_KINDS } from '@/api/reports';
import { REGIONS, THREATS } from '@/api/types';
import { MAX_NOTE_LENGTH, SAVED_STATES } from '@/database/savedItems';

const IdSchema = v.pipe(v.string(), v.nonEmpty());
const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);
const CountryCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));

const NewsItemSchema = v.object({
  id: IdSchema,
  title: v.string(),
  summary: v.string(),
  url: v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/]/i)),
  source: v.string(),
  publisher: v.string(),
  ownership: v.picklist(['independent', 'public', 'state']),
  publishedAt: TimestampSchema,
  region: v.nullable(v.picklist(REGIONS)),
  threat: v.picklist(THREATS),
  keywords: v.array(v.string()),
  countries: v.array(CountryCodeSchema),
  location: v.nullable(
    v.object({
      name: v.string(),
      latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
      longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
      precision: v.picklist(['site', 'city', 'sea', 'country']),
      country: v.nullable(CountryCodeSchema),
    }),
  ),
  storyId: IdSchema,
  sourceCount: v.number(),
});

const ReportSchema = v.object({
  id: IdSchema,
  region: v.picklist(REGIONS),
  status: v.literal('ready'),
  model: v.string(),
  createdAt: TimestampSchema,
  sections: v.array(v.object({ kind: v.picklist(SECTION_KINDS), points: v.array(v.string()) })),
  sources: v.array(NewsItemSchema),
  sourceIds: v.array(IdSchema),
  body: v.string(),
});

const userEntries = {
  note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
  state: v.picklist(SAVED_STATES),
  // The database sorts `savedAt` as text, so every value needs the same form.
  savedAt: v.pipe(
    TimestampSchema,
    v.transform((timestamp) => new Date(timestamp).toISOString()),
  ),
};

export const BackupItemSchema = v.variant('kind', [
  v.object({ kind: v.literal('news'), snapshot: NewsItemSchema, ...userEntries }),
  v.object({ kind: v.literal('report'), snapshot: ReportSchema, ...userEntries }),
]);

export type BackupItem = v.InferOutput<typeof BackupItemSchema>;
