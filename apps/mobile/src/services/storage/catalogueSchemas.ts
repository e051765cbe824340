import type { Industry } from '@genba/api-types';
import * as v from 'valibot';

import type { ContentItems } from '../../domain/content';

const nullableString = v.nullable(v.string());
const strings = v.array(v.string());
const itemFields = { id: v.string(), industryId: v.string(), updatedAt: v.string() };
const lockableItemFields = { ...itemFields, isLocked: v.boolean(), sortOrder: v.number() };

export const industriesSchema = v.array(
  v.object({
    id: v.string(),
    parentId: nullableString,
    nameJa: v.string(),
    nameEn: v.string(),
    iconName: v.string(),
    searchAliases: strings,
    sortOrder: v.number(),
    wordCount: v.number(),
    dialogueCount: v.number(),
    articleCount: v.number(),
    updatedAt: v.string(),
  }),
) satisfies v.GenericSchema<unknown, Industry[]>;

const unitSchema = v.object({ ...lockableItemFields, title: v.string(), isFree: v.boolean() });

const wordSchema = v.object({
  ...lockableItemFields,
  unitId: v.string(),
  headword: v.string(),
  meaningsJa: strings,
  partOfSpeech: v.nullable(v.picklist(['noun', 'verb', 'adjective', 'adverb', 'phrase'])),
  exampleEn: nullableString,
  exampleJa: nullableString,
  audioUrl: nullableString,
  exampleAudioUrl: nullableString,
  distractorIds: strings,
  forms: strings,
});

const dialogueSchema = v.object({
  ...lockableItemFields,
  title: v.string(),
  scene: v.string(),
  isFree: v.boolean(),
  lineCount: v.number(),
  lines: v.array(
    v.object({
      order: v.number(),
      speaker: v.string(),
      textEn: v.string(),
      textJa: v.string(),
      audioUrl: nullableString,
    }),
  ),
});

const articleSchema = v.object({
  ...itemFields,
  title: v.string(),
  titleJa: v.string(),
  body: v.string(),
  wordCount: v.number(),
  level: v.number(),
  publishedAt: v.string(),
});

export const contentBucketSchema = v.object({
  units: v.array(unitSchema),
  words: v.array(wordSchema),
  dialogues: v.array(dialogueSchema),
  articles: v.array(articleSchema),
}) satisfies v.GenericSchema<unknown, ContentItems>;

export const contentManifestSchema = v.object({ industryId: v.string(), since: v.string(), isPremium: v.boolean() });
