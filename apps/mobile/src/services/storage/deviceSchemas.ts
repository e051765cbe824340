import * as v from 'valibot';

import { PHASES } from '../../domain/phases';
import { SESSION_SIZES, STUDY_ORDERS, type StudySetup } from '../../domain/studySetup';

export const accountSchema = v.object({ id: v.string(), email: v.nullable(v.string()) });

export type Account = v.InferOutput<typeof accountSchema>;

const studySetupSchema = v.object({
  unitIds: v.nullable(v.array(v.string())),
  phases: v.array(v.picklist(PHASES)),
  order: v.picklist(STUDY_ORDERS),
  size: v.picklist(SESSION_SIZES),
}) satisfies v.GenericSchema<unknown, StudySetup>;

/** Preferences of the signed-in learner on this device. Sign-out resets them. */
const learnerPreferencesSchema = v.object({
  studySetupsByIndustryId: v.optional(v.record(v.string(), studySetupSchema), {}),
  /** The local date on which the learner chose "I can't listen now". */
  listeningOffDate: v.optional(v.nullable(v.string()), null),
  hasOfferedReminder: v.optional(v.boolean(), false),
  pacemakerWpm: v.optional(v.number(), 120),
});

/** Every field has a default, so a value that an earlier release stored still parses. */
export const preferencesSchema = v.object({
  language: v.optional(v.picklist(['system', 'ja', 'en']), 'system'),
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  isAutoplayEnabled: v.optional(v.boolean(), true),
  areHapticsEnabled: v.optional(v.boolean(), true),
  voice: v.optional(v.picklist(['server', 'device']), 'server'),
  readerFontSize: v.optional(v.number(), 19),
  isTranslationVisible: v.optional(v.boolean(), true),
  dialogueRate: v.optional(v.picklist([0.75, 1]), 1),
  ...learnerPreferencesSchema.entries,
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = v.parse(preferencesSchema, {});
export const DEFAULT_LEARNER_PREFERENCES = v.parse(learnerPreferencesSchema, {});
