import { useQueries } from '@tanstack/react-query';

import { getContentQueryOptions, useIndustriesDownload } from '../../hooks/useCatalogue';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSelectedContents } from '../../stores/catalogueSelectors';
import { selectMissingIndustryIds } from '../../stores/studySessionSelectors';

interface QuizContent {
  status: 'loading' | 'failed' | 'ready';
  retryDownload: () => void;
}

/** Waits for the learner's industries that are not on the device. A failed one is left out if another is there. */
export function useQuizContent(): QuizContent {
  const dispatch = useAppDispatch();
  const hasIndustryTree = useAppSelector((state) => state.catalogue.industries.length > 0);
  const hasContent = useAppSelector((state) => selectSelectedContents(state).length > 0);
  const missingIndustryIds = useAppSelector(selectMissingIndustryIds);
  const premiumUntil = useAppSelector((state) => state.learner.premiumUntil);
  const treeDownload = useIndustriesDownload();
  const downloads = useQueries({
    queries: missingIndustryIds.map((industryId) => getContentQueryOptions(dispatch, industryId, premiumUntil)),
  });

  function getStatus(): QuizContent['status'] {
    if (!hasIndustryTree) return treeDownload.hasFailed ? 'failed' : 'loading';
    if (downloads.some(({ isError, isFetching }) => !isError || isFetching)) return 'loading';
    return downloads.length > 0 && !hasContent ? 'failed' : 'ready';
  }

  return {
    status: getStatus(),
    retryDownload() {
      treeDownload.retryDownload();
      downloads.forEach((download) => void download.refetch());
    },
  };
}
