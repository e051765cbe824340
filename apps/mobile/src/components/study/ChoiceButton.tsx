import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasPainted } from '../../hooks/useHasPainted';
import { type ColorName, createStylesHook, MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { Icon, type IconComponent, RaisedPressable, Text } from '../ui';

const MARK_SIZE = 22;

const appearances = {
  unanswered: { tone: 'surface', color: 'text', mark: null },
  unselected: { tone: 'surface', color: 'text', mark: null },
  correct: { tone: 'success', color: 'success', mark: { icon: CircleCheck, labelKey: 'session.correctChoice' } },
  wrong: { tone: 'error', color: 'error', mark: { icon: CircleX, labelKey: 'session.wrongChoice' } },
} as const;

export type ChoiceStatus = keyof typeof appearances;

interface ChoiceButtonProps {
  choice: string;
  number: number;
  status: ChoiceStatus;
  isCompact: boolean;
  isDisabled: boolean;
  onSelect: (choice: string) => void;
}

export const ChoiceButton = memo(function ChoiceButton({
  choice,
  number,
  status,
  isCompact,
  isDisabled,
  onSelect,
}: ChoiceButtonProps) {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const { tone, color, mark } = appearances[status];
  return (
    <RaisedPressable
      tone={tone}
      aria-label={mark ? t(mark.labelKey, { choice }) : choice}
      disabled={isDisabled}
      hasPressHaptic={false}
      onPress={() => onSelect(choice)}
      needsOffscreenAlphaCompositing={status === 'unselected'}
      style={status === 'unselected' && styles.unselected}
      contentStyle={[styles.content, isCompact && styles.compact]}
    >
      <ChoiceNumber number={number} />
      <Text variant={isCompact ? 'bodyStrong' : 'subheading'} color={color} style={styles.text}>
        {choice}
      </Text>
      {/* The mark's space is reserved, so that the text never wraps again when it appears. */}
      <View style={styles.mark}>{mark && <ChoiceMark icon={mark.icon} color={color} />}</View>
    </RaisedPressable>
  );
});

/** The colours change in the tap's first frame, and the icon, which is slower to mount, follows. */
function ChoiceMark({ icon, color }: { icon: IconComponent; color: ColorName }) {
  return useHasPainted() && <Icon icon={icon} size={MARK_SIZE} color={color} />;
}

const ChoiceNumber = memo(function ChoiceNumber({ number }: { number: number }) {
  const styles = useStyles();
  return (
    <View style={styles.number}>
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {number}
      </Text>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  content: {
    minHeight: sizes.control + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget },
  unselected: { opacity: 0.5 },
  number: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.small,
  },
  text: { flex: 1 },
  mark: { width: MARK_SIZE },
}));
