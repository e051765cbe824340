import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { IndustryContent } from '../domain/content';
import { selectIndustryContent } from '../stores/catalogueSelectors';
import { refreshIndustries, refreshIndustryContent } from '../stores/catalogueThunks';
import { selectSettings } from '../stores/learnerSelectors';
import type { AppDispatch } from '../stores/store';
import { useAppDispatch, useAppSelector } from './useStore';

/** The prefix of every catalogue query. Invalidating it refreshes the industries and the content in use. */
export const CATALOGUE_QUERY_KEY = ['catalogue'];

/** The store holds the catalogue. These queries only schedule its downloads and report their status. */
export interface DownloadStatus {
  /** The last download failed and none is in flight. */
  hasFailed: boolean;
  retryDownload: () => void;
}

/** A query re-renders its caller only for the fields that are read, so a background refresh causes no render. */
function getDownloadStatus(query: UseQueryResult, isMissing: boolean): DownloadStatus {
  const { refetch } = query;
  return { hasFailed: isMissing && query.isError && !query.isFetching, retryDownload: () => void refetch() };
}

export function getIndustriesQueryOptions(dispatch: AppDispatch) {
  return queryOptions({
    queryKey: [...CATALOGUE_QUERY_KEY, 'industries'],
    queryFn: ({ signal }) => dispatch(refreshIndustries(signal)).then(() => null),
  });
}

/** `premiumUntil` is in the key, so a change of entitlement cancels the request and starts another. */
export function getContentQueryOptions(dispatch: AppDispatch, industryId: string, premiumUntil: string | null) {
  return queryOptions({
    queryKey: [...CATALOGUE_QUERY_KEY, 'content', industryId, premiumUntil],
    queryFn: ({ signal }) => dispatch(refreshIndustryContent(industryId, signal)).then(() => null),
    gcTime: 0,
  });
}

/** Downloads the industry tree when it is not on the device. `useCatalogueRefresh` keeps it current. */
export function useIndustriesDownload(): DownloadStatus {
  const dispatch = useAppDispatch();
  const isMissing = useAppSelector((state) => state.catalogue.industries.length === 0);
  const query = useQuery({ ...getIndustriesQueryOptions(dispatch), enabled: isMissing });
  return getDownloadStatus(query, isMissing);
}

function useContentQuery(industryId: string, isEnabled: boolean) {
  const dispatch = useAppDispatch();
  const premiumUntil = useAppSelector((state) => state.learner.premiumUntil);
  return useQuery({ ...getContentQueryOptions(dispatch, industryId, premiumUntil), enabled: isEnabled });
}

/** Downloads an industry's changes, for a screen whose item is not in the stored copy. */
export function useContentDownload(industryId: string): DownloadStatus {
  return getDownloadStatus(useContentQuery(industryId, true), true);
}

/** Returns any industry's stored content at once. `hasFailed` is false while there is a stored copy. */
export function useIndustryContent(industryId: string): DownloadStatus & { content: IndustryContent | undefined } {
  const content = useAppSelector((state) => selectIndustryContent(state, industryId));
  // `useCatalogueRefresh` keeps the learner's own industries current.
  const isSelected = useAppSelector((state) => selectSettings(state).selectedIndustryIds.includes(industryId));
  const query = useContentQuery(industryId, !content || !isSelected);
  return { content, ...getDownloadStatus(query, !content) };
}
