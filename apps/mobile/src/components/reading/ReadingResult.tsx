import type { Article } from '@genba/api-types';
import { useNavigation } from '@react-navigation/native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lookup } from '../../domain/lookups';
import { sortArticles } from '../../domain/readingList';
import { getUncountedReason } from '../../domain/readingSpeed';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsEntering } from '../../hooks/useIsEntering';
import { useAppSelector } from '../../hooks/useStore';
import { selectIndustryContent } from '../../stores/catalogueSelectors';
import type { RootState } from '../../stores/rootReducer';
import { createStylesHook, radii, spacing } from '../../theme';
import { Button, Entrance, Icon, ListCard, ListRow, ScreenFooter, ScreenScrollView, SectionLabel, Text } from '../ui';
import { BookmarkButton } from '../words/BookmarkButton';
import { ArticleCard } from './ArticleCard';
import { selectLastWpms } from './readingSelectors';
import { SpeedCard } from './SpeedCard';
import { useDictionary } from './useDictionary';

export interface FinishedReading {
  article: Article;
  readingSec: number;
  /** The learner's average before this reading. */
  previousAverageWpm: number | null;
  lookups: Lookup[];
}

interface ReadingResultProps {
  reading: FinishedReading;
  onOpenArticle: (article: Article) => void;
}

function selectNextUnreadArticle(state: RootState, industryId: string): Article | undefined {
  const lastWpms = selectLastWpms(state);
  const articles = selectIndustryContent(state, industryId)?.articles ?? [];
  return sortArticles(articles, lastWpms).find(({ id }) => !lastWpms.has(id));
}

export function ReadingResult({ reading, onOpenArticle }: ReadingResultProps) {
  const { t } = useTranslation(['reading', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isEntering = useIsEntering();
  const { article, readingSec, previousAverageWpm, lookups } = reading;
  const nextArticle = useAppSelector((state) => selectNextUnreadArticle(state, article.industryId));
  const title = t(getUncountedReason(article.wordCount, readingSec) ? 'result.uncountedTitle' : 'result.title');
  useAnnouncement(title);

  return (
    <>
      <ScreenScrollView tabIndex={0}>
        <View style={styles.hero}>
          <Entrance effect="pop" style={styles.emblem}>
            <Icon icon={BookOpenCheck} size={32} color="accentText" />
          </Entrance>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text variant="serifBody" color="textMuted" accessibilityLanguage="en" isCentered>
            {article.title}
          </Text>
        </View>
        <Entrance>
          <SpeedCard wordCount={article.wordCount} readingSec={readingSec} previousAverageWpm={previousAverageWpm} />
        </Entrance>
        {lookups.length > 0 && (
          <>
            <SectionLabel>{t('result.lookedUp')}</SectionLabel>
            <ListCard>
              {lookups.map((lookup) => (
                <LookupRow key={lookup.text} lookup={lookup} article={article} />
              ))}
            </ListCard>
          </>
        )}
        {nextArticle && (
          <>
            <SectionLabel>{t('result.nextArticle')}</SectionLabel>
            <ArticleCard article={nextArticle} onPress={() => onOpenArticle(nextArticle)} />
          </>
        )}
      </ScreenScrollView>
      {/* Done appears where Finish was, so it ignores the second tap of a double tap. */}
      <ScreenFooter style={isEntering && styles.inert}>
        <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}

function LookupRow({ lookup, article }: { lookup: Lookup; article: Article }) {
  const { bookmarkDraft } = useDictionary(lookup, article);
  return (
    <ListRow
      title={lookup.text}
      titleVariant="serifSubheading"
      subtitle={bookmarkDraft.meaning ?? undefined}
      trailing={<BookmarkButton draft={bookmarkDraft} />}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  inert: { pointerEvents: 'none' },
  emblem: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.accentTint },
}));
