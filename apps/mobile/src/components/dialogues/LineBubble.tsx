import type { Dialogue, DialogueLine } from '@genba/api-types';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type Dispatch, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaybackAction } from '../../domain/dialoguePlayback';
import { useAppSelector } from '../../hooks/useStore';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon, IconButton, Text } from '../ui';
import { BookmarkButton } from '../words/BookmarkButton';
import { useIsClipAvailable } from '../words/PlayButton';

interface LineBubbleProps {
  dialogue: Dialogue;
  line: DialogueLine;
  lineIndex: number;
  isFirstSpeaker: boolean;
  isLearner: boolean;
  isCurrent: boolean;
  /** Shows only the Japanese, as the prompt of a role-play. */
  isHidden: boolean;
  dispatch: Dispatch<PlaybackAction>;
}

export const LineBubble = memo(function LineBubble({
  dialogue,
  line,
  lineIndex,
  isFirstSpeaker,
  isLearner,
  isCurrent,
  isHidden,
  dispatch,
}: LineBubbleProps) {
  const { t } = useTranslation(['dialogues', 'common']);
  const styles = useStyles();
  const isTranslationVisible = useAppSelector((state) => state.preferences.isTranslationVisible);
  const hasAudio = useIsClipAvailable({ url: line.audioUrl, text: line.textEn });
  const speakerLabel = isLearner ? t('line.learner', { speaker: line.speaker }) : line.speaker;

  return (
    <View
      role="group"
      aria-label={t(isCurrent ? 'line.currentLabel' : 'line.label', { number: lineIndex + 1 })}
      style={[styles.bubble, isFirstSpeaker ? styles.leading : styles.trailing]}
    >
      {isCurrent && <View style={styles.currentOutline} />}
      <View style={styles.header}>
        <Text variant="label" color="accentText" style={styles.fill}>
          {speakerLabel}
        </Text>
        {!isHidden && hasAudio && (
          <IconButton
            icon={Volume2}
            tone="plain"
            label={t('common:actions.playAudio')}
            onPress={() => dispatch({ type: 'previewLine', lineIndex })}
          />
        )}
        {!isHidden && (
          <BookmarkButton
            tone="plain"
            draft={{
              kind: 'phrase',
              text: line.textEn,
              meaning: line.textJa,
              sourceType: 'dialogue',
              sourceId: dialogue.id,
              sourceTitle: dialogue.title,
              industryId: dialogue.industryId,
            }}
          />
        )}
      </View>
      {isHidden ? (
        <>
          <Text variant={isCurrent ? 'bodyStrong' : 'body'} accessibilityLanguage="ja">
            {line.textJa}
          </Text>
          <View style={styles.hint}>
            <Icon icon={EyeOff} size={14} color="textMuted" />
            <Text variant="caption" color="textMuted" style={styles.fill}>
              {t('line.hidden')}
            </Text>
          </View>
        </>
      ) : (
        <>
          <Text variant="serifBody" accessibilityLanguage="en">
            {line.textEn}
          </Text>
          {isTranslationVisible && (
            <Text variant="caption" color="textMuted" accessibilityLanguage="ja" style={styles.translation}>
              {line.textJa}
            </Text>
          )}
        </>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  bubble: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, borderWidth: 1, borderRadius: radii.card },
  leading: { marginRight: spacing.xxl, borderColor: colors.border, backgroundColor: colors.surface },
  trailing: { marginLeft: spacing.xxl, borderColor: colors.brandTint, backgroundColor: colors.brandTint },
  // An overlay, so that the thicker border does not reflow the text.
  currentOutline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
    boxShadow: `0 0 0 3px ${colors.accentTint}`,
    pointerEvents: 'none',
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  fill: { flex: 1 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  translation: { marginTop: spacing.xs / 2 },
}));
