import fc from 'fast-check';

import { PHASES } from '../phases';
import { calculatePhasePercentages, sumPhases } from '../phaseShares';

const countsArbitrary = fc
  .record(Object.fromEntries(PHASES.map((phase) => [phase, fc.nat(5000)])))
  .filter((counts) => sumPhases(counts) > 0);

test('percentages add up to 100', () => {
  fc.assert(fc.property(countsArbitrary, (counts) => sumPhases(calculatePhasePercentages(counts)) === 100));
});

test('each percentage is within 1 of the exact share', () => {
  fc.assert(
    fc.property(countsArbitrary, (counts) => {
      const percentages = calculatePhasePercentages(counts);
      return PHASES.every((phase) => Math.abs(percentages[phase] - (counts[phase] * 100) / sumPhases(counts)) < 1);
    }),
  );
});

test('a tie is rounded up for the more advanced phase', () => {
  const percentages = calculatePhasePercentages({ unstudied: 199, studying: 0, memorised: 0, spelled: 1 });
  expect(percentages).toEqual({ unstudied: 99, studying: 0, memorised: 0, spelled: 1 });
});

test('every percentage is 0 without words', () => {
  expect(sumPhases(calculatePhasePercentages({ unstudied: 0, studying: 0, memorised: 0, spelled: 0 }))).toBe(0);
});
