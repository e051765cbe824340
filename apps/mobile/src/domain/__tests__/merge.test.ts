import fc from 'fast-check';

import sharedCases from '../../../../../test-cases/progress-merge.json';
import { mergeByUpdatedAt, mergeProgress } from '../merge';
import { PHASES } from '../phases';
import { formatTimestamp } from '../time';

// Small ranges make ties frequent.
const timestamp = fc.integer({ min: 0, max: 2 }).map(formatTimestamp);
const progress = fc.record({
  wordId: fc.constant('word'),
  phase: fc.constantFrom(...PHASES),
  step1Streak: fc.nat(1),
  step2Correct: fc.nat(1),
  lastStep2At: fc.option(timestamp),
  wrongCount: fc.nat(1),
  memorisedAt: fc.option(timestamp),
  updatedAt: timestamp,
});

test.each(sharedCases.cases)('$name', (sharedCase) => {
  expect(mergeProgress(sharedCase.left, sharedCase.right)).toEqual(sharedCase[sharedCase.winner]);
});

test('the progress merge is commutative', () => {
  fc.assert(fc.property(progress, progress, (a, b) => expect(mergeProgress(a, b)).toEqual(mergeProgress(b, a))));
});

test('the progress merge is associative', () => {
  fc.assert(
    fc.property(progress, progress, progress, (a, b, c) =>
      expect(mergeProgress(mergeProgress(a, b), c)).toEqual(mergeProgress(a, mergeProgress(b, c))),
    ),
  );
});

test('the progress merge is idempotent', () => {
  fc.assert(
    fc.property(progress, progress, (a, b) =>
      expect(mergeProgress(mergeProgress(a, b), b)).toEqual(mergeProgress(a, b)),
    ),
  );
});

test('a merge never lowers the phase', () => {
  fc.assert(
    fc.property(progress, progress, (a, b) =>
      expect(PHASES.indexOf(mergeProgress(a, b).phase)).toBe(
        Math.max(PHASES.indexOf(a.phase), PHASES.indexOf(b.phase)),
      ),
    ),
  );
});

test('an older bookmark or event does not replace a newer one', () => {
  const stored = { updatedAt: formatTimestamp(2) };
  expect(mergeByUpdatedAt(stored, { updatedAt: formatTimestamp(1) })).toBe(stored);
});

test('the incoming bookmark or event wins a tie', () => {
  const incoming = { updatedAt: formatTimestamp(1) };
  expect(mergeByUpdatedAt({ updatedAt: formatTimestamp(1) }, incoming)).toBe(incoming);
});
