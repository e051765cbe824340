import type { Bookmark, StudyEvent, UserSettings, WordProgress } from '@genba/api-types';
import * as v from 'valibot';

import type { Collection, RowTypes } from '../../domain/learnerRows';
import { PHASES } from '../../domain/phases';

const nullableString = v.nullable(v.string());
const timestamp = v.pipe(v.string(), v.isoTimestamp());

const progressSchema = v.object({
  wordId: v.string(),
  phase: v.picklist(PHASES),
  step1Streak: v.number(),
  step2Correct: v.number(),
  lastStep2At: v.nullable(timestamp),
  wrongCount: v.number(),
  memorisedAt: v.nullable(timestamp),
  updatedAt: timestamp,
}) satisfies v.GenericSchema<unknown, WordProgress>;

const bookmarkSchema = v.object({
  id: v.string(),
  kind: v.picklist(['word', 'phrase']),
  text: v.string(),
  meaning: nullableString,
  note: nullableString,
  sourceType: v.picklist(['article', 'dialogue', 'word']),
  sourceId: v.string(),
  sourceTitle: v.string(),
  industryId: nullableString,
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: v.nullable(timestamp),
}) satisfies v.GenericSchema<unknown, Bookmark>;

const eventSchema = v.object({
  id: v.string(),
  kind: v.picklist(['quiz', 'dialogue', 'reading']),
  startedAt: timestamp,
  localDate: v.pipe(v.string(), v.isoDate()),
  durationSec: v.number(),
  wordsStudied: v.number(),
  readingWords: v.nullable(v.number()),
  readingSec: v.nullable(v.number()),
  sourceId: nullableString,
  updatedAt: timestamp,
}) satisfies v.GenericSchema<unknown, StudyEvent>;

export const rowSchemas: { [Name in Collection]: v.GenericSchema<unknown, RowTypes[Name]> } = {
  progress: progressSchema,
  bookmarks: bookmarkSchema,
  events: eventSchema,
};

const settingsSchema = v.object({
  timezone: v.string(),
  dailyQuizLastDate: nullableString,
  reminderEnabled: v.boolean(),
  reminderTime: v.string(),
  selectedIndustryIds: v.array(v.string()),
  excludedWordIds: v.array(v.string()),
}) satisfies v.GenericSchema<unknown, UserSettings>;

export const settingsPatchSchema = v.partial(settingsSchema);

export const profileSchema = v.object({
  syncedSettings: settingsSchema,
  premiumUntil: v.nullable(timestamp),
  hasCompletedFirstPull: v.boolean(),
});

export const cursorSchema = v.number();
