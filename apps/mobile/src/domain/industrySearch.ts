import type { Industry } from '@genba/api-types';

import { buildSearchText, normalizeSearchText } from './search';

export interface IndustryGroup {
  group: Industry;
  industries: Industry[];
}

function isMatch(industry: Industry, normalizedQuery: string): boolean {
  const text = buildSearchText([industry.nameJa, industry.nameEn, ...industry.searchAliases]);
  // A Latin query matches from the start of a word, so that `it` finds IT and not Hospitality.
  return /^[a-z]/.test(normalizedQuery)
    ? ` ${text.replace(/\n/g, ' ')}`.includes(` ${normalizedQuery}`)
    : text.includes(normalizedQuery);
}

/** Keeps the industries that match `query` themselves, or else every industry of a group that matches. */
export function searchIndustryGroups(groups: readonly IndustryGroup[], query: string): IndustryGroup[] {
  const normalizedQuery = normalizeSearchText(query);
  return groups
    .map(({ group, industries }) => {
      const matches = industries.filter((industry) => isMatch(industry, normalizedQuery));
      return { group, industries: matches.length === 0 && isMatch(group, normalizedQuery) ? industries : matches };
    })
    .filter(({ industries }) => industries.length > 0);
}
