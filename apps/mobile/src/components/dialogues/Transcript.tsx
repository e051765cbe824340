import type { Dialogue } from '@genba/api-types';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isLearnerLine, isLineHidden, isRunning, listSpeakers } from '../../domain/dialoguePlayback';
import { useHasPainted } from '../../hooks/useHasPainted';
import { spacing } from '../../theme';
import { Icon, SectionLabel, SegmentedControl, Text } from '../ui';
import { FinishedCard } from './FinishedCard';
import { LineBubble } from './LineBubble';
import type { DialoguePlayback } from './useDialoguePlayback';
import { useFollowScroll } from './useFollowScroll';

/** About as many as fill the screen. */
const FIRST_FRAME_LINE_COUNT = 5;

/** The scene and the lines of a dialogue. It keeps the current line in view. */
export function Transcript({ dialogue, playback }: { dialogue: Dialogue; playback: DialoguePlayback }) {
  const { t } = useTranslation('dialogues');
  const { lines } = dialogue;
  const { state, dispatch } = playback;
  const speakers = listSpeakers(lines);
  const isFinished = state.stage === 'finished';
  const isAtStart = state.stage === 'paused' && state.lineIndex === 0 && !state.isRevealed;
  const followedLineIndex = isFinished || isAtStart ? null : state.lineIndex;
  const mountedLineCount = useHasPainted() ? lines.length : state.lineIndex + FIRST_FRAME_LINE_COUNT;
  const { contentRef, targetRef, scrollProps } = useFollowScroll(
    [state.mode, followedLineIndex, isFinished, isRunning(state), state.isRevealed].join(),
  );

  return (
    <ScrollView {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <View ref={isAtStart ? targetRef : undefined} collapsable={false} style={styles.introduction}>
          <View style={styles.scene}>
            <View style={styles.sceneIcon}>
              <Icon icon={MapPin} size={16} color="textMuted" />
            </View>
            <Text variant="caption" color="textMuted" accessibilityLanguage="ja" style={styles.sceneText}>
              {dialogue.scene}
            </Text>
          </View>
          {state.mode === 'rolePlay' && (
            <View style={styles.roles}>
              <SectionLabel>{t('role')}</SectionLabel>
              <SegmentedControl
                label={t('role')}
                options={speakers.map((label, value) => ({ label, value }))}
                value={state.speakerIndex}
                onChange={(speakerIndex) => dispatch({ type: 'setSpeaker', speakerIndex })}
              />
            </View>
          )}
        </View>
        {lines.slice(0, mountedLineCount).map((line, lineIndex) => (
          <View key={line.order} ref={lineIndex === followedLineIndex ? targetRef : undefined} collapsable={false}>
            <LineBubble
              dialogue={dialogue}
              line={line}
              lineIndex={lineIndex}
              isFirstSpeaker={line.speaker === speakers[0]}
              isLearner={isLearnerLine(lines, state, lineIndex)}
              isCurrent={!isFinished && lineIndex === state.lineIndex}
              isHidden={isLineHidden(lines, state, lineIndex)}
              dispatch={dispatch}
            />
          </View>
        ))}
        {isFinished && (
          <View ref={targetRef} collapsable={false}>
            <FinishedCard playback={playback} speakerCount={speakers.length} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  introduction: { gap: spacing.md },
  scene: { flexDirection: 'row', gap: spacing.sm },
  sceneIcon: { paddingTop: spacing.xs / 2 },
  sceneText: { flex: 1 },
  roles: { gap: spacing.xs },
});
