import { useQueries, useQuery } from '@tanstack/react-query';

import { getContentQueryOptions, getIndustriesQueryOptions } from '../hooks/useCatalogue';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectSettings } from '../stores/learnerSelectors';

/** Keeps the industry tree and the learner's industries downloaded, whichever screen is open. */
export function useCatalogueRefresh(): void {
  const dispatch = useAppDispatch();
  const industryIds = useAppSelector((state) => selectSettings(state).selectedIndustryIds);
  const premiumUntil = useAppSelector((state) => state.learner.premiumUntil);
  useQuery(getIndustriesQueryOptions(dispatch));
  useQueries({ queries: industryIds.map((industryId) => getContentQueryOptions(dispatch, industryId, premiumUntil)) });
}
