import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../core/navigation/routes';
import { useContentDownload, useIndustryContent } from '../../hooks/useCatalogue';
import { radii } from '../../theme';
import { EmptyState, RetryState, Screen, ScreenScrollView, Skeleton, StackHeader } from '../ui';
import { Reader } from './Reader';
import { type FinishedReading, ReadingResult } from './ReadingResult';

export function ReaderScreen(props: StackScreenProps<'Reader'>) {
  return (
    <Screen>
      <ReaderContent key={props.route.params.articleId} {...props} />
    </Screen>
  );
}

function ReaderContent({ route, navigation }: StackScreenProps<'Reader'>) {
  const { industryId, articleId, highlightText } = route.params;
  const { content } = useIndustryContent(industryId);
  const [finishedReading, setFinishedReading] = useState<FinishedReading | null>(null);
  // An editor's change must not replace or remove the text in the middle of a reading.
  const storedArticle = content?.articles.find(({ id }) => id === articleId);
  const [article, setArticle] = useState(storedArticle);
  if (!article && storedArticle) setArticle(storedArticle);

  if (finishedReading) {
    return (
      <ReadingResult
        reading={finishedReading}
        onOpenArticle={({ id }) => navigation.replace('Reader', { industryId, articleId: id })}
      />
    );
  }
  if (article) return <Reader article={article} highlightText={highlightText} onFinish={setFinishedReading} />;
  return <MissingArticle industryId={industryId} hasContent={content !== undefined} onClose={navigation.goBack} />;
}

function MissingArticle({
  industryId,
  hasContent,
  onClose,
}: {
  industryId: string;
  hasContent: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation(['reading', 'common']);
  const { hasFailed, retryDownload } = useContentDownload(industryId);
  return (
    <>
      <StackHeader />
      <ScreenScrollView hasBottomInset scrollEnabled={hasFailed || hasContent}>
        {hasFailed && <RetryState title={t('reader.loadFailed')} onRetry={retryDownload} />}
        {!hasFailed && hasContent && (
          <EmptyState
            icon={FileX}
            title={t('reader.removed')}
            action={{ label: t('common:actions.close'), onPress: onClose }}
          />
        )}
        {!hasFailed &&
          !hasContent &&
          [96, 190, 190].map((height, index) => <Skeleton key={index} height={height} radius={radii.control} />)}
      </ScreenScrollView>
    </>
  );
}
