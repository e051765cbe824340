import { type PhaseCounts, PHASES } from './phases';

export function sumPhases(counts: PhaseCounts): number {
  return PHASES.reduce((sum, phase) => sum + counts[phase], 0);
}

/** Returns whole percentages that add up to 100, by the largest remainder method. All are 0 without words. */
export function calculatePhasePercentages(counts: PhaseCounts): PhaseCounts {
  const percentages: PhaseCounts = { unstudied: 0, studying: 0, memorised: 0, spelled: 0 };
  const wordCount = sumPhases(counts);
  if (wordCount === 0) return percentages;

  for (const phase of PHASES) percentages[phase] = Math.floor((counts[phase] * 100) / wordCount);
  const remainders = PHASES.map((phase) => ({ phase, remainder: (counts[phase] * 100) % wordCount }));
  // A tie goes to the more advanced phase.
  remainders.reverse().sort((left, right) => right.remainder - left.remainder);
  for (const { phase } of remainders.slice(0, 100 - sumPhases(percentages))) percentages[phase] += 1;
  return percentages;
}
