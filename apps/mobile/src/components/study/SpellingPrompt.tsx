import type { Word } from '@genba/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildSpellingHint } from '../../domain/spelling';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsListeningOff } from '../../stores/studySessionSelectors';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';
import { PlayButton, useIsClipAvailable } from '../words/PlayButton';
import { PartOfSpeechBadge } from '../words/WordBadges';
import { StepLabel } from './StepIndicators';
import { useAutoplay } from './useAutoplay';
import { useIsShortScreen } from './useQuestionLayout';
import { getHeadwordClip } from './wordClips';

/** The card of Step 3: the meaning with its audio, or without audio the first letter and the length. */
export function SpellingPrompt({ word }: { word: Word }) {
  const { t } = useTranslation('study');
  const isShortScreen = useIsShortScreen();
  const clip = getHeadwordClip(word);
  const isClipAvailable = useIsClipAvailable(clip);
  const isListeningOff = useAppSelector(selectIsListeningOff);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const hasAudio = isClipAvailable && !isListeningOff && !hasPlaybackFailed;
  const meanings = word.meaningsJa.join('、');
  const instruction = t('session.instructions.type');
  useAutoplay(hasAudio ? clip : null, () => setHasPlaybackFailed(true));
  useAnnouncement(`${meanings}. ${instruction}`);

  const meaningText = (
    <Text
      role="heading"
      variant={isShortScreen ? 'heading' : 'title'}
      accessibilityLanguage="ja"
      isCentered={!isShortScreen || !hasAudio}
      style={isShortScreen && styles.compactMeaning}
    >
      {meanings}
    </Text>
  );
  return (
    <Card style={isShortScreen ? styles.compactCard : styles.card}>
      <View style={styles.row}>
        <StepLabel step={3} instruction={instruction} />
        <PartOfSpeechBadge partOfSpeech={word.partOfSpeech} />
      </View>
      <View style={isShortScreen ? styles.row : styles.column}>
        {meaningText}
        {hasAudio && <PlayButton {...clip} />}
      </View>
      {!hasAudio && <SpellingHint headword={word.headword} />}
    </Card>
  );
}

function SpellingHint({ headword }: { headword: string }) {
  const { t } = useTranslation('study');
  const { firstLetter, mask, letterCount } = buildSpellingHint(headword);
  return (
    <View>
      <Text aria-hidden variant="serifSubheading" color="accentText" isCentered style={styles.mask}>
        {mask}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {t('session.spellingHint', { firstLetter, count: letterCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.xl },
  compactCard: { gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  column: { alignItems: 'center', gap: spacing.md },
  compactMeaning: { flex: 1 },
  mask: { letterSpacing: spacing.xs },
});
