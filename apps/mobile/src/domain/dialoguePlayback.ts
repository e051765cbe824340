import type { DialogueLine } from '@genba/api-types';

export const DIALOGUE_MODES = ['listen', 'repeat', 'rolePlay'] as const;

export type DialogueMode = (typeof DIALOGUE_MODES)[number];

export type PlaybackStage =
  | 'paused'
  /** The current line's clip plays, and the dialogue continues after it. */
  | 'playing'
  /** The current line's clip plays, and the dialogue pauses after it. */
  | 'previewing'
  /** The short silence between two lines. */
  | 'gap'
  /** The timed pause in which the learner repeats the line. */
  | 'repeating'
  /** The learner's line is shown in Japanese until it is revealed. */
  | 'prompting'
  /** The line has no playable audio, and waits for a tap. */
  | 'awaitingTap'
  | 'finished';

export interface PlaybackState {
  mode: DialogueMode;
  /** The learner's role, as an index into `listSpeakers`. */
  speakerIndex: number;
  lineIndex: number;
  stage: PlaybackStage;
  /** Whether the English of the current line has been revealed in role-play. */
  isRevealed: boolean;
  /** Increases with every request for a clip, so that the same line can start again. */
  clipRequestCount: number;
}

export type PlaybackAction =
  | { type: 'play' | 'pause' | 'reveal' | 'next' | 'previous' | 'clipFinished' | 'clipFailed' }
  | { type: 'previewLine'; lineIndex: number }
  | { type: 'setMode'; mode: DialogueMode }
  | { type: 'setSpeaker'; speakerIndex: number };

type Lines = readonly DialogueLine[];

export const LINE_GAP_MS = 450;
const REPEAT_BASE_MS = 1000;
const REPEAT_MS_PER_CHARACTER = 70;

/** The pause for repeating `text`, which grows with its length and at a slower `rate`. */
export function getRepeatDurationMs(text: string, rate: number): number {
  return Math.round(REPEAT_BASE_MS + (text.length * REPEAT_MS_PER_CHARACTER) / rate);
}

/** In order of first appearance. */
export function listSpeakers(lines: Lines): string[] {
  return [...new Set(lines.map((line) => line.speaker))];
}

/** The index of the line that equals `text`, else of the first that contains it, else -1. */
export function findLineIndex(lines: Lines, text: string | undefined): number {
  if (!text) return -1;
  const exactIndex = lines.findIndex((line) => line.textEn === text);
  return exactIndex >= 0 ? exactIndex : lines.findIndex((line) => line.textEn.includes(text));
}

export function createPlaybackState(lineIndex: number): PlaybackState {
  return { mode: 'listen', speakerIndex: 0, lineIndex, stage: 'paused', isRevealed: false, clipRequestCount: 0 };
}

/** Whether the dialogue is in progress, including the stages that wait for the learner. */
export function isRunning({ stage }: PlaybackState): boolean {
  return stage !== 'paused' && stage !== 'previewing' && stage !== 'finished';
}

export function isLearnerLine(lines: Lines, state: PlaybackState, lineIndex: number): boolean {
  return state.mode === 'rolePlay' && lines[lineIndex]?.speaker === listSpeakers(lines)[state.speakerIndex];
}

/** In role-play, the English of the learner's lines is hidden until the dialogue has reached it. */
export function isLineHidden(lines: Lines, state: PlaybackState, lineIndex: number): boolean {
  const isAhead = lineIndex > state.lineIndex || (lineIndex === state.lineIndex && !state.isRevealed);
  return isAhead && isLearnerLine(lines, state, lineIndex);
}

function requestClip(state: PlaybackState, stage: 'playing' | 'previewing'): PlaybackState {
  return { ...state, stage, isRevealed: true, clipRequestCount: state.clipRequestCount + 1 };
}

function startLine(lines: Lines, state: PlaybackState): PlaybackState {
  return isLineHidden(lines, state, state.lineIndex) ? { ...state, stage: 'prompting' } : requestClip(state, 'playing');
}

function selectLine(state: PlaybackState, lineIndex: number): PlaybackState {
  return { ...state, lineIndex, stage: 'paused', isRevealed: false };
}

/** Moves to `lineIndex`, and keeps running if the dialogue was running. */
function skipToLine(lines: Lines, state: PlaybackState, lineIndex: number): PlaybackState {
  if (lineIndex >= lines.length) return { ...state, stage: 'finished', isRevealed: true };
  const nextState = selectLine(state, Math.max(0, lineIndex));
  return isRunning(state) ? startLine(lines, nextState) : nextState;
}

export function reducePlayback(lines: Lines, state: PlaybackState, action: PlaybackAction): PlaybackState {
  const isFinished = state.stage === 'finished';
  switch (action.type) {
    case 'play':
      return startLine(lines, isFinished ? selectLine(state, 0) : state);
    case 'pause':
      return isFinished || state.stage === 'paused' ? state : { ...state, stage: 'paused' };
    case 'reveal':
      return requestClip(state, 'playing');
    case 'next':
      return skipToLine(lines, state, state.lineIndex + 1);
    case 'previous':
      return skipToLine(lines, state, isFinished ? state.lineIndex : state.lineIndex - 1);
    case 'previewLine':
      return requestClip({ ...state, lineIndex: action.lineIndex }, 'previewing');
    case 'clipFinished':
      if (state.stage === 'playing') return { ...state, stage: state.mode === 'repeat' ? 'repeating' : 'gap' };
      return state.stage === 'previewing' ? { ...state, stage: 'paused' } : state;
    case 'clipFailed':
      return state.stage === 'playing' || state.stage === 'previewing' ? { ...state, stage: 'awaitingTap' } : state;
    case 'setMode': {
      if (action.mode === state.mode) return state;
      const isRestart = isFinished || action.mode === 'rolePlay';
      return selectLine({ ...state, mode: action.mode }, isRestart ? 0 : state.lineIndex);
    }
    case 'setSpeaker':
      return selectLine({ ...state, speakerIndex: action.speakerIndex }, 0);
  }
}
