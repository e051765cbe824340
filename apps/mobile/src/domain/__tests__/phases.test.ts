import fc from 'fast-check';

import { applyAnswer, createProgress, getStep, isDue, PHASES } from '../phases';
import { formatTimestamp } from '../time';

const NOW = Date.parse('2027-01-10T03:00:00.000Z');
const TWENTY_HOURS_MS = 20 * 3_600_000;

function buildProgress(fields) {
  return { ...createProgress('word'), phase: 'studying', ...fields };
}

function buildStep2Progress(step2Correct, elapsedMs) {
  return buildProgress({ step1Streak: 3, step2Correct, lastStep2At: formatTimestamp(NOW - elapsedMs) });
}

test.each([true, false])('an answer with isCorrect=%s makes an unstudied word studying', (isCorrect) => {
  expect(applyAnswer(createProgress('word'), isCorrect, NOW).phase).toBe('studying');
});

test.each([
  [1, 1],
  [2, 2],
])('a correct answer at step1Streak=%i leads to Step %i', (step1Streak, expectedStep) => {
  expect(getStep(applyAnswer(buildProgress({ step1Streak }), true, NOW))).toBe(expectedStep);
});

test('a wrong Step 1 answer resets the streak and is counted', () => {
  expect(applyAnswer(buildProgress({ step1Streak: 2 }), false, NOW)).toMatchObject({ step1Streak: 0, wrongCount: 1 });
});

test('the first Step 2 question is due at once', () => {
  expect(isDue(applyAnswer(buildProgress({ step1Streak: 2 }), true, NOW), NOW)).toBe(true);
});

test.each([
  ['19:59:59 ago', TWENTY_HOURS_MS - 1000, false],
  ['20:00:00 ago', TWENTY_HOURS_MS, true],
  ['20 hours ahead', -TWENTY_HOURS_MS, false],
  ['more than 20 hours ahead', -TWENTY_HOURS_MS - 1, true],
])('isDue with a lastStep2At %s', (_name, elapsedMs, expected) => {
  expect(isDue(buildStep2Progress(1, elapsedMs), NOW)).toBe(expected);
});

test('the third correct Step 2 answer makes the word memorised', () => {
  expect(applyAnswer(buildStep2Progress(2, TWENTY_HOURS_MS), true, NOW)).toMatchObject({
    phase: 'memorised',
    memorisedAt: formatTimestamp(NOW),
  });
});

test('a correct Step 2 answer before the due time does not count', () => {
  expect(applyAnswer(buildStep2Progress(2, 1000), true, NOW)).toMatchObject({ phase: 'studying', step2Correct: 2 });
});

test('a wrong Step 2 answer returns the word to the start of Step 1', () => {
  expect(applyAnswer(buildStep2Progress(2, TWENTY_HOURS_MS), false, NOW)).toMatchObject({
    phase: 'studying',
    step1Streak: 0,
    step2Correct: 0,
    lastStep2At: null,
    wrongCount: 1,
  });
});

test('a correct Step 3 answer makes the word spelled', () => {
  expect(applyAnswer(buildProgress({ phase: 'memorised' }), true, NOW).phase).toBe('spelled');
});

test.each(['memorised', 'spelled'])('a wrong Step 3 answer keeps a word %s and is counted', (phase) => {
  expect(applyAnswer(buildProgress({ phase }), false, NOW)).toMatchObject({ phase, wrongCount: 1 });
});

test('a phase never goes down, whatever the answers and the clock do', () => {
  const answerArbitrary = fc.record({
    isCorrect: fc.constantFrom(true, true, true, false),
    clockChangeMs: fc.integer({ min: -TWENTY_HOURS_MS, max: 4 * TWENTY_HOURS_MS }),
  });
  fc.assert(
    fc.property(fc.constantFrom(...PHASES), fc.array(answerArbitrary, { size: 'medium' }), (phase, answers) => {
      let progress = buildProgress({ phase });
      let now = NOW;
      for (const { isCorrect, clockChangeMs } of answers) {
        now += clockChangeMs;
        const nextProgress = applyAnswer(progress, isCorrect, now);
        expect(PHASES.indexOf(nextProgress.phase)).toBeGreaterThanOrEqual(PHASES.indexOf(progress.phase));
        progress = nextProgress;
      }
    }),
  );
});
