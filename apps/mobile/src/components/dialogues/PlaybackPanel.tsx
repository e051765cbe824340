import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Eye from 'lucide-react-native/icons/eye';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DIALOGUE_MODES, type PlaybackAction, type PlaybackStage } from '../../domain/dialoguePlayback';
import { spacing } from '../../theme';
import { BottomPanel, Button, IconButton, type IconComponent, SegmentedControl } from '../ui';
import { PlaybackStatus } from './PlaybackStatus';
import type { DialoguePlayback } from './useDialoguePlayback';

const pauseButton = { icon: Pause, label: 'pause', type: 'pause' } as const;

const mainButtonsByStage = {
  paused: { icon: Play, label: 'play', type: 'play' },
  playing: pauseButton,
  previewing: pauseButton,
  gap: pauseButton,
  repeating: pauseButton,
  prompting: { icon: Eye, label: 'reveal', type: 'reveal' },
  awaitingTap: { icon: ArrowDown, label: 'advance', type: 'next' },
  finished: { icon: RotateCcw, label: 'replay', type: 'play' },
} as const satisfies Record<PlaybackStage, { icon: IconComponent; label: string; type: PlaybackAction['type'] }>;

export function PlaybackPanel({ playback, lineCount }: { playback: DialoguePlayback; lineCount: number }) {
  const { t } = useTranslation('dialogues');
  const { state, dispatch } = playback;
  const { icon, label, type } = mainButtonsByStage[state.stage];
  return (
    <BottomPanel style={styles.panel}>
      <PlaybackStatus playback={playback} lineCount={lineCount} />
      <SegmentedControl
        label={t('modeLabel')}
        options={DIALOGUE_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={state.mode}
        onChange={(mode) => dispatch({ type: 'setMode', mode })}
      />
      <View style={styles.transport}>
        <IconButton icon={SkipBack} label={t('controls.previous')} onPress={() => dispatch({ type: 'previous' })} />
        <Button
          icon={icon}
          variant={state.stage === 'finished' ? 'secondary' : 'primary'}
          label={t(`controls.${label}`)}
          onPress={() => dispatch({ type })}
          style={styles.mainButton}
        />
        <IconButton
          icon={SkipForward}
          label={t('controls.next')}
          disabled={state.stage === 'finished'}
          onPress={() => dispatch({ type: 'next' })}
        />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingTop: spacing.sm },
  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: spacing.sm },
  mainButton: { flex: 1 },
});
