import type { Word, WordProgress } from '@genba/api-types';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDueTime, getPhase, getStep, getStepCorrectCount, REQUIRED_CORRECT_COUNT } from '../../domain/phases';
import { useStopAudioOnBlur } from '../../hooks/useAudio';
import { useFormatDueTime } from '../../hooks/useFormatDueTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectWordSourceTitle } from '../../stores/catalogueSelectors';
import { selectNow } from '../../stores/deviceSlice';
import { selectExcludedWordIds, selectWordProgress } from '../../stores/learnerSelectors';
import { setWordsExcluded } from '../../stores/learnerThunks';
import { spacing } from '../../theme';
import { Button, Divider, Sheet, Text } from '../ui';
import { WordBookmarkButton } from './BookmarkButton';
import { PlayButton } from './PlayButton';
import { PartOfSpeechBadge, PhaseBadge } from './WordBadges';
import { WordExample } from './WordExample';

export function WordDetailSheet({ word, onClose }: { word: Word; onClose: () => void }) {
  const { t } = useTranslation('words');
  const dispatch = useAppDispatch();
  const sourceTitle = useAppSelector((state) => selectWordSourceTitle(state, word));
  const progress = useAppSelector((state) => selectWordProgress(state, word.id));
  const isKnown = useAppSelector((state) => selectExcludedWordIds(state).has(word.id));
  const progressText = useProgressText(progress);
  useStopAudioOnBlur();

  return (
    <Sheet
      label={word.headword}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={isKnown ? Eye : EyeOff}
          label={t(isKnown ? 'detail.unmarkKnown' : 'detail.markKnown')}
          onPress={() => dispatch(setWordsExcluded([word.id], !isKnown))}
        />
      }
    >
      <View>
        <View style={styles.row}>
          <Text variant="footnoteStrong" color="accentText" style={styles.fill}>
            {sourceTitle}
          </Text>
          <PlayButton url={word.audioUrl} text={word.headword} />
          <WordBookmarkButton word={word} />
        </View>
        <Text role="heading" variant="serifTitle" accessibilityLanguage="en">
          {word.headword}
        </Text>
      </View>
      <View style={styles.row}>
        <PartOfSpeechBadge partOfSpeech={word.partOfSpeech} />
        <Text variant="subheading" accessibilityLanguage="ja" style={styles.fill}>
          {word.meaningsJa.join('、')}
        </Text>
      </View>
      <WordExample word={word} />
      <Divider />
      <View style={styles.row}>
        <PhaseBadge phase={getPhase(progress)} />
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {isKnown ? t('detail.knownMessage') : progressText}
        </Text>
      </View>
    </Sheet>
  );
}

function useProgressText(progress: WordProgress | undefined): string {
  const { t } = useTranslation('words');
  const formatDueTime = useFormatDueTime();
  const dueTime = getDueTime(progress, useAppSelector(selectNow));
  if (!progress) return '';
  const stepValues = {
    step: getStep(progress),
    correctCount: getStepCorrectCount(progress),
    requiredCount: REQUIRED_CORRECT_COUNT,
  };
  return [
    progress.phase === 'studying' && t('detail.step', stepValues),
    progress.phase === 'memorised' && t('detail.spellingNext'),
    dueTime !== null && t('detail.due', { time: formatDueTime(dueTime) }),
    progress.wrongCount > 0 && t('detail.wrongCount', { count: progress.wrongCount }),
  ]
    .filter(Boolean)
    .join('\n');
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
