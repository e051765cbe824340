import { createSelector } from '@reduxjs/toolkit';

import { listMemorisedTimestamps, type StudyHistory } from '../../domain/dailyStats';
import { countPhases } from '../../domain/phases';
import { selectIndustryContent, selectSelectedIndustries, selectSelectedWords } from '../../stores/catalogueSelectors';
import { selectToday } from '../../stores/deviceSlice';
import { selectProgressByWordId, selectStudyEvents } from '../../stores/learnerSelectors';
import type { RootState } from '../../stores/rootReducer';

export const selectPhaseCounts = createSelector([selectSelectedWords, selectProgressByWordId], countPhases);

const selectMemorisedTimestamps = createSelector(
  [selectSelectedWords, selectProgressByWordId],
  listMemorisedTimestamps,
);

export const selectStudyHistory = createSelector(
  [selectStudyEvents, selectMemorisedTimestamps, selectToday, (state: RootState) => state.device.utcOffsetMinutes],
  (events, memorisedTimestamps, today, utcOffsetMinutes): StudyHistory => ({
    events,
    memorisedTimestamps,
    today,
    utcOffsetMinutes,
  }),
);

/** The first of the learner's industries whose words are not on the device. */
export function selectMissingIndustry(state: RootState) {
  return selectSelectedIndustries(state).find(({ id }) => !selectIndustryContent(state, id));
}
