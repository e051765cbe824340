import type { Phase } from '@genba/api-types';

export const STUDY_ORDERS = ['list', 'random', 'weakest'] as const;
export const SESSION_SIZES = [10, 20, 30] as const;

export interface StudySetup {
  /** null stands for every accessible unit, including those that are added or unlocked later. */
  unitIds: string[] | null;
  phases: Phase[];
  order: (typeof STUDY_ORDERS)[number];
  size: (typeof SESSION_SIZES)[number];
}

export const DEFAULT_STUDY_SETUP: StudySetup = {
  unitIds: null,
  phases: ['unstudied', 'studying', 'memorised'],
  order: 'list',
  size: 10,
};

/** Where a session's words come from. */
export type SessionSource =
  /** The industry's remembered Study Setup. */
  | { kind: 'setup'; industryId: string }
  /** Started words that can be answered now, across the selected industries. */
  | { kind: 'review' }
  /** The industry's spelled words, least recently answered first. */
  | { kind: 'spelledReview'; industryId: string };
