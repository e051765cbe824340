import { queryOptions, useQuery } from '@tanstack/react-query';

import type { IndustryContent } from '../domain/content';
import { selectIndustryContent } from '../stores/catalogueSelectors';
import { refreshIndustries, refreshIndustryContent } from '../stores/catalogueThunks';
import type { AppDispatch } from '../stores/store';
import { useAppDispatch, useAppSelector } from './useStore';

/** The prefix of every catalogue query. Invalidating it refreshes the industries and the content in use. */
export const CATALOGUE_QUERY_KEY = ['catalogue'];

/** The store holds the catalogue. These queries only schedule its downloads and report their status. */
export interface DownloadStatus {
  /** The last download failed and none is in flight. Show it only when there is no stored copy. */
  hasFailed: boolean;
  retryDownload: () => void;
}

/** `premiumUntil` is in the key, so a change of entitlement cancels the request and starts another. */
export function getContentQueryOptions(dispatch: AppDispatch, industryId: string, premiumUntil: string | null) {
  return queryOptions({
    queryKey: [...CATALOGUE_QUERY_KEY, 'content', industryId, premiumUntil],
    queryFn: ({ signal }) => dispatch(refreshIndustryContent(industryId, signal)).then(() => null),
    gcTime: 0,
  });
}

export function useIndustriesDownload(): DownloadStatus {
  const dispatch = useAppDispatch();
  const { isError, isFetching, refetch } = useQuery({
    queryKey: [...CATALOGUE_QUERY_KEY, 'industries'],
    queryFn: ({ signal }) => dispatch(refreshIndustries(signal)).then(() => null),
  });
  return { hasFailed: isError && !isFetching, retryDownload: () => void refetch() };
}

/** Returns any industry's stored content at once, and downloads its changes in the background. */
export function useIndustryContent(industryId: string): DownloadStatus & { content: IndustryContent | undefined } {
  const dispatch = useAppDispatch();
  const content = useAppSelector((state) => selectIndustryContent(state, industryId));
  const premiumUntil = useAppSelector((state) => state.learner.premiumUntil);
  const { isError, isFetching, refetch } = useQuery(getContentQueryOptions(dispatch, industryId, premiumUntil));
  return { content, hasFailed: isError && !isFetching, retryDownload: () => void refetch() };
}
