import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headphones from 'lucide-react-native/icons/headphones';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Speech from 'lucide-react-native/icons/speech';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaybackStage } from '../../domain/dialoguePlayback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged } from '../../stores/preferencesSlice';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { Chip, Icon, type IconComponent, ProgressBar, Text } from '../ui';
import type { DialoguePlayback } from './useDialoguePlayback';

const statusesByStage = {
  paused: { icon: MessagesSquare, message: 'position' },
  playing: { icon: Headphones, message: 'listening' },
  previewing: { icon: Headphones, message: 'listening' },
  gap: { icon: Headphones, message: 'listening' },
  repeating: { icon: Speech, message: 'repeating' },
  prompting: { icon: Speech, message: 'prompting' },
  awaitingTap: { icon: VolumeX, message: 'noAudio' },
  finished: { icon: CircleCheck, message: 'finished' },
} as const satisfies Record<PlaybackStage, { icon: IconComponent; message: string }>;

/** Says what to do now, beside the progress and the speed switch. */
export function PlaybackStatus({ playback, lineCount }: { playback: DialoguePlayback; lineCount: number }) {
  const { t } = useTranslation('dialogues');
  const { stage, lineIndex } = playback.state;
  const { icon, message } = statusesByStage[stage];
  const color = stage === 'finished' ? 'success' : 'accentText';
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.message}>
        {t(`status.${message}`, { number: lineIndex + 1, total: lineCount })}
      </Text>
      {stage === 'repeating' ? (
        <RepeatTimer key={playback.repeatDurationMs} durationMs={playback.repeatDurationMs} />
      ) : (
        <ProgressBar label={t('status.progress')} fraction={stage === 'finished' ? 1 : lineIndex / lineCount} />
      )}
      <RateChip />
    </View>
  );
}

function RepeatTimer({ durationMs }: { durationMs: number }) {
  const { t } = useTranslation('dialogues');
  const [fraction, setFraction] = useState(0);
  // The bar animates only a change of `fraction`, so it is drawn empty first.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setFraction(1));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return <ProgressBar label={t('status.repeatTimer')} fraction={fraction} durationMs={durationMs} />;
}

function RateChip() {
  const { t } = useTranslation('dialogues');
  const dispatch = useAppDispatch();
  const isSlow = useAppSelector((state) => state.preferences.dialogueRate !== 1);
  return (
    <Chip
      label={isSlow ? '0.75×' : '1.0×'}
      aria-label={t('controls.slowRate')}
      isSelected={isSlow}
      onPress={() => dispatch(preferencesChanged({ dialogueRate: isSlow ? 1 : 0.75 }))}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
