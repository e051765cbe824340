import type { Article, DictionaryTerm } from '@genba/api-types';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Lookup } from '../../domain/lookups';
import { getPhase } from '../../domain/phases';
import { useStopAudioOnBlur } from '../../hooks/useAudio';
import { useBookmark } from '../../hooks/useBookmark';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../stores/deviceSlice';
import { selectSettings, selectWordProgress } from '../../stores/learnerSelectors';
import { startStudyingWord } from '../../stores/learnerThunks';
import { radii, sizes, spacing } from '../../theme';
import { Button, Notice, Sheet, Skeleton, Text, TextButton } from '../ui';
import { PlayButton } from '../words/PlayButton';
import { PartOfSpeechBadge, PhaseBadge } from '../words/WordBadges';
import { DictionarySenses } from './DictionarySenses';
import { useDictionary } from './useDictionary';

/** The height of the section label and one entry. */
const ENTRY_HEIGHT = 84;

interface DictionarySheetProps {
  lookup: Lookup;
  article: Article;
  onClose: () => void;
}

export function DictionarySheet({ lookup, article, onClose }: DictionarySheetProps) {
  const { t } = useTranslation(['reading', 'common']);
  const isOnline = useAppSelector(selectIsOnline);
  const selectedIndustryIds = useAppSelector((state) => selectSettings(state).selectedIndustryIds);
  const { status, senses, bookmarkDraft, retryLookup } = useDictionary(lookup, article);
  const { isBookmarked, toggleBookmark } = useBookmark(bookmarkDraft);
  const titleTerm = senses.industryTerms.find(({ headword }) => headword === lookup.text);
  const learnerTerm = senses.industryTerms.find(({ industryId }) => selectedIndustryIds.includes(industryId));
  useStopAudioOnBlur();

  return (
    <Sheet
      label={t('dictionary.label')}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon={isBookmarked ? BookmarkCheck : Bookmark}
            label={t(isBookmarked ? 'dictionary.bookmarked' : 'common:actions.bookmark')}
            accessibleName={t(isBookmarked ? 'common:actions.removeBookmark' : 'common:actions.bookmark')}
            onPress={toggleBookmark}
            style={styles.action}
          />
          {learnerTerm && <StudyAction term={learnerTerm} />}
        </View>
      }
    >
      <View style={styles.header}>
        <View tabIndex={0} style={styles.title}>
          <Text role="heading" variant="serifTitle" accessibilityLanguage="en">
            {lookup.text}
          </Text>
          {titleTerm && <PartOfSpeechBadge partOfSpeech={titleTerm.partOfSpeech} />}
        </View>
        <PlayButton url={titleTerm?.audioUrl ?? null} text={lookup.text} />
      </View>
      <DictionarySenses senses={senses} title={lookup.text} />
      {status === 'loading' && <Skeleton height={ENTRY_HEIGHT} radius={radii.control} />}
      {status === 'notFound' && <Notice icon={SearchX} message={t('dictionary.notFound', { word: lookup.text })} />}
      {status === 'unreachable' && (
        <Notice icon={CloudOff} message={t('dictionary.offline')}>
          {isOnline && <TextButton icon={RotateCw} label={t('common:actions.retry')} onPress={retryLookup} />}
        </Notice>
      )}
    </Sheet>
  );
}

/** "Add to my words", or the phase of a word that is already started. */
function StudyAction({ term }: { term: DictionaryTerm }) {
  const { t } = useTranslation('reading');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => getPhase(selectWordProgress(state, term.wordId)));

  function addWord(): void {
    dispatch(startStudyingWord(term.wordId));
    AccessibilityInfo.announceForAccessibility(t('dictionary.wordAdded'));
  }

  if (phase !== 'unstudied') {
    return (
      <View style={[styles.action, styles.phase]}>
        <PhaseBadge phase={phase} />
      </View>
    );
  }
  return (
    <Button
      icon={term.isLocked ? Lock : Plus}
      label={t('dictionary.addWord')}
      accessibleName={t(term.isLocked ? 'dictionary.addLockedWord' : 'dictionary.addWord')}
      onPress={term.isLocked ? () => navigation.navigate('Paywall', {}) : addWord}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  phase: { minHeight: sizes.control + sizes.buttonShadow, alignItems: 'center', justifyContent: 'center' },
});
