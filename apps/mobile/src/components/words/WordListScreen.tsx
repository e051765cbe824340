import { useTranslation } from 'react-i18next';

import type { StackParams, StackScreenProps } from '../../core/navigation/routes';
import { useIndustryContent } from '../../hooks/useCatalogue';
import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectIndustry, selectSelectedWords } from '../../stores/catalogueSelectors';
import { radii, sizes } from '../../theme';
import { RetryState, Screen, ScreenScrollView, Skeleton, StackHeader } from '../ui';
import { WordList } from './WordList';

export function WordListScreen({ route }: StackScreenProps<'WordList'>) {
  const { industryId } = route.params;
  return (
    <Screen>
      {industryId ? <IndustryWordList {...route.params} industryId={industryId} /> : <SelectedWordList />}
    </Screen>
  );
}

function SelectedWordList() {
  const { t } = useTranslation('words');
  const words = useAppSelector(selectSelectedWords);
  return <WordList title={t('list.allTitle')} words={words} units={[]} isSearchFocused />;
}

function IndustryWordList({ industryId, unitId, wordId }: StackParams['WordList'] & { industryId: string }) {
  const { t } = useTranslation('words');
  const language = useLanguage();
  const industry = useAppSelector((state) => selectIndustry(state, industryId));
  const { content, hasFailed, retryDownload } = useIndustryContent(industryId);
  const title = industry ? getIndustryName(industry, language) : '';

  if (content) {
    const initialUnitId = unitId ?? content.words.find((word) => word.id === wordId)?.unitId;
    return (
      <WordList
        title={title}
        words={content.words}
        units={content.units}
        initialUnitId={initialUnitId}
        initialWordId={wordId}
      />
    );
  }
  return (
    <>
      <StackHeader title={title} />
      <ScreenScrollView hasBottomInset scrollEnabled={hasFailed}>
        {hasFailed ? (
          <RetryState title={t('list.loadFailed')} onRetry={retryDownload} />
        ) : (
          <>
            <Skeleton height={sizes.control} radius={radii.control} />
            <Skeleton height={480} />
          </>
        )}
      </ScreenScrollView>
    </>
  );
}
