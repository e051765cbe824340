import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Question } from '../../domain/questions';
import type { Answer } from '../../domain/studySession';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAudio } from '../../hooks/useAudio';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsListeningOff } from '../../stores/studySessionSelectors';
import { setListeningOff } from '../../stores/studySessionThunks';
import { sizes, spacing } from '../../theme';
import { Card, IconButton, Text, TextButton } from '../ui';
import { PlayButton } from '../words/PlayButton';
import { PartOfSpeechBadge } from '../words/WordBadges';
import { StepLabel, StepMeter } from './StepIndicators';
import { useAutoplay } from './useAutoplay';
import { useHeadwordVariant, useIsShortScreen } from './useQuestionLayout';
import { getHeadwordClip } from './wordClips';

const PROMPT_HEIGHT = 60;

/** The card above the choices: the headword, or in Step 2 its audio alone when the clip is on the device. */
export function ChoicePrompt({ question, answer }: { question: Question; answer: Answer | null }) {
  const { t } = useTranslation(['study', 'common']);
  const dispatch = useAppDispatch();
  const { isClipReady, playClip, stopAudio } = useAudio();
  const { word, step } = question;
  const clip = getHeadwordClip(word);
  const headwordVariant = useHeadwordVariant(word.headword);
  const isShortScreen = useIsShortScreen();
  const isListeningOff = useAppSelector(selectIsListeningOff);
  const [isAudioVariant, setIsAudioVariant] = useState(() => step === 2 && !isListeningOff && isClipReady(clip));
  const instruction = t(isAudioVariant ? 'session.instructions.listen' : 'session.instructions.read');
  const showSpelling = () => setIsAudioVariant(false);
  const linkProps = { variant: 'captionStrong', disabled: answer !== null } as const;
  useAutoplay(step === 1 || isAudioVariant ? clip : null, showSpelling);
  useAnnouncement(isAudioVariant ? instruction : `${word.headword}. ${instruction}`);

  async function playHeadword(): Promise<void> {
    if ((await playClip(clip)) === 'failed') showSpelling();
  }

  function turnListeningOff(): void {
    stopAudio();
    dispatch(setListeningOff(true));
    showSpelling();
  }

  return (
    <Card style={isShortScreen ? styles.compactCard : styles.card}>
      <View style={styles.header}>
        <StepLabel step={step} instruction={instruction} />
        <StepMeter step={step} progress={answer?.progress ?? question.progress} />
      </View>
      <View style={styles.prompt}>
        {isAudioVariant ? (
          <IconButton
            icon={Volume2}
            tone="accent"
            size={sizes.control}
            label={t('common:actions.playAudio')}
            onPress={playHeadword}
          />
        ) : (
          <Text role="heading" variant={headwordVariant} accessibilityLanguage="en" isCentered>
            {word.headword}
          </Text>
        )}
      </View>
      {isAudioVariant ? (
        <View style={[styles.footer, styles.links]}>
          <TextButton label={t('session.showSpelling')} onPress={showSpelling} {...linkProps} />
          <TextButton label={t('session.cannotListen')} onPress={turnListeningOff} {...linkProps} />
        </View>
      ) : (
        <View style={styles.footer}>
          <View>
            <PartOfSpeechBadge partOfSpeech={word.partOfSpeech} />
          </View>
          {step === 1 && <PlayButton {...clip} />}
          {step === 2 && isListeningOff && (
            <TextButton
              label={t('session.canListen')}
              onPress={() => dispatch(setListeningOff(false))}
              {...linkProps}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  compactCard: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  prompt: { minHeight: PROMPT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  links: { justifyContent: 'space-evenly' },
});
