import type { DownloadStatus } from '../../hooks/useCatalogue';
import { RetryState, ScreenScrollView, Skeleton } from '../ui';

interface ListPlaceholderProps extends DownloadStatus {
  failureTitle: string;
  itemHeight: number;
}

/** The loading and retry states of a list whose industry is not on the device. */
export function ListPlaceholder({ hasFailed, retryDownload, failureTitle, itemHeight }: ListPlaceholderProps) {
  return (
    <ScreenScrollView scrollEnabled={hasFailed}>
      {hasFailed ? (
        <RetryState title={failureTitle} onRetry={retryDownload} />
      ) : (
        [0, 1, 2].map((index) => <Skeleton key={index} height={itemHeight} />)
      )}
    </ScreenScrollView>
  );
}
