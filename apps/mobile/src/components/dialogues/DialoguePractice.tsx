import type { Dialogue } from '@genba/api-types';
import { useIsFocused } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { findLineIndex, isRunning } from '../../domain/dialoguePlayback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStudyEvent } from '../../hooks/useStudyEvent';
import { preferencesChanged } from '../../stores/preferencesSlice';
import { Chip, KeepAwake, StackHeader } from '../ui';
import { PlaybackPanel } from './PlaybackPanel';
import { Transcript } from './Transcript';
import { useDialoguePlayback } from './useDialoguePlayback';

export function DialoguePractice({ dialogue, highlightText }: { dialogue: Dialogue; highlightText?: string }) {
  const { t } = useTranslation('dialogues');
  const { lines } = dialogue;
  const playHaptic = useHaptics();
  const playback = useDialoguePlayback(lines, Math.max(0, findLineIndex(lines, highlightText)));
  const recorder = useStudyEvent({ kind: 'dialogue', sourceId: dialogue.id, isPaused: !useIsFocused() });
  const { stage, lineIndex } = playback.state;

  useEffect(() => {
    if (stage !== 'finished') return;
    // Passing results stores the event however short it is, so a finished dialogue is always practised.
    recorder.saveEvent({ wordsStudied: 0 });
    playHaptic('success');
  }, [playHaptic, recorder, stage]);

  // Stages with audio have no announcement, because the screen reader would talk over the clip.
  const announcementsByStage: Partial<Record<typeof stage, string>> = {
    prompting: `${t('status.prompting')} ${lines[lineIndex]?.textJa}`,
    awaitingTap: lines[lineIndex]?.textEn,
    finished: t('finished.title'),
  };
  useAnnouncement(announcementsByStage[stage]);

  return (
    <>
      <StackHeader title={dialogue.title}>
        <TranslationChip />
      </StackHeader>
      <Transcript dialogue={dialogue} playback={playback} />
      <PlaybackPanel playback={playback} lineCount={lines.length} />
      {isRunning(playback.state) && stage !== 'prompting' && stage !== 'awaitingTap' && <KeepAwake />}
    </>
  );
}

function TranslationChip() {
  const { t } = useTranslation('dialogues');
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector((state) => state.preferences.isTranslationVisible);
  return (
    <Chip
      icon={Languages}
      label={t('translation')}
      aria-label={t('translationLabel')}
      isSelected={isVisible}
      onPress={() => dispatch(preferencesChanged({ isTranslationVisible: !isVisible }))}
    />
  );
}
