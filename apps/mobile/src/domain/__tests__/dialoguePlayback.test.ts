import fc from 'fast-check';

import {
  createPlaybackState,
  DIALOGUE_MODES,
  findLineIndex,
  getRepeatDurationMs,
  isLineHidden,
  reducePlayback,
} from '../dialoguePlayback';

const lines = [
  { speaker: 'Guest', textEn: 'Thank you. Two nights, please.' },
  { speaker: 'Clerk', textEn: 'Certainly.' },
  { speaker: 'Guest', textEn: 'Thank you.' },
];
const REPEAT = { type: 'setMode', mode: 'repeat' };
const ROLE_PLAY = { type: 'setMode', mode: 'rolePlay' };
const PREVIEW = { type: 'previewLine', lineIndex: 1 };
const SECOND_ROLE = { type: 'setSpeaker', speakerIndex: 1 };

/** A string stands for an action without fields. */
function applyActions(actions) {
  return actions
    .map((action) => (typeof action === 'string' ? { type: action } : action))
    .reduce((state, action) => reducePlayback(lines, state, action), createPlaybackState(0));
}

test.each([
  ['listening continues with the next line', ['play', 'clipFinished', 'next'], 1, 'playing'],
  ['repeating pauses after a line', [REPEAT, 'play', 'clipFinished'], 0, 'repeating'],
  ['role-play prompts the line of the learner', [ROLE_PLAY, 'play'], 0, 'prompting'],
  ['role-play plays a revealed line', [ROLE_PLAY, 'play', 'reveal'], 0, 'playing'],
  ['role-play resumes a revealed line without a prompt', [ROLE_PLAY, 'play', 'reveal', 'pause', 'play'], 0, 'playing'],
  ['role-play plays the line of the partner', [ROLE_PLAY, SECOND_ROLE, 'play'], 0, 'playing'],
  ['role-play starts from the first line', ['next', ROLE_PLAY], 0, 'paused'],
  ['repeating starts from the current line', ['next', REPEAT], 1, 'paused'],
  ['a line without audio waits for a tap', ['play', 'clipFailed'], 0, 'awaitingTap'],
  ['a previewed line does not continue', [PREVIEW, 'clipFinished'], 1, 'paused'],
  ['skipping while paused does not play', ['next'], 1, 'paused'],
  ['going back from the first line plays it again', ['play', 'previous'], 0, 'playing'],
  ['the last line leads to the finished stage', ['play', 'next', 'next', 'next'], 2, 'finished'],
  ['pausing keeps the finished stage', ['next', 'next', 'next', 'pause'], 2, 'finished'],
  ['playing a finished dialogue restarts it', ['next', 'next', 'next', 'play'], 0, 'playing'],
  ['a clip that ends after a pause changes nothing', ['play', 'pause', 'clipFinished'], 0, 'paused'],
])('%s', (_name, actions, lineIndex, stage) => {
  expect(applyActions(actions)).toMatchObject({ lineIndex, stage });
});

test('role-play hides only those lines of the learner that are not revealed yet', () => {
  const state = applyActions([ROLE_PLAY, 'play', 'reveal']);
  expect(lines.map((_line, index) => isLineHidden(lines, state, index))).toEqual([false, false, true]);
});

test('no sequence of actions leaves the lines or plays a hidden one', () => {
  const action = fc.constantFrom(
    ...['play', 'pause', 'reveal', 'next', 'previous', 'clipFinished', 'clipFailed', PREVIEW, SECOND_ROLE],
    ...DIALOGUE_MODES.map((mode) => ({ type: 'setMode', mode })),
  );
  fc.assert(
    fc.property(fc.array(action, { maxLength: 40, size: 'max' }), (actions) => {
      const state = applyActions(actions);
      expect(lines[state.lineIndex]).toBeDefined();
      expect(state.stage === 'playing' && isLineHidden(lines, state, state.lineIndex)).toBe(false);
    }),
  );
});

test.each([
  [10, 1, 1700],
  [100, 1, 8000],
  [30, 0.75, 3800],
])('repeating %i characters at rate %d takes %i ms', (length, rate, expected) => {
  expect(getRepeatDurationMs('a'.repeat(length), rate)).toBe(expected);
});

test.each([
  ['Thank you.', 2],
  ['Two nights', 0],
  ['An edited line', -1],
  [undefined, -1],
])('the text %j is at line index %i', (text, expected) => {
  expect(findLineIndex(lines, text)).toBe(expected);
});
