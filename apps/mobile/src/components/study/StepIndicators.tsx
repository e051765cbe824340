import type { WordProgress } from '@genba/api-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStep, getStepCorrectCount, REQUIRED_CORRECT_COUNT, type Step } from '../../domain/phases';
import { createStylesHook, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Text } from '../ui';

export function StepLabel({ step, instruction }: { step: Step; instruction: string }) {
  const { t } = useTranslation('study');
  const styles = useStyles();
  return (
    <Text variant="label" color="accentText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.label}>
      {`${t('session.step', { step })} · ${instruction}`}
    </Text>
  );
}

/** The correct answers that `progress` has in `step`. A step that the word has passed is full. */
export function StepMeter({ step, progress }: { step: Step; progress: WordProgress }) {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const correctCount = getStep(progress) > step ? REQUIRED_CORRECT_COUNT : getStepCorrectCount(progress);
  return (
    <View
      accessible
      role="img"
      aria-label={t('session.stepProgress', { step, correctCount, requiredCount: REQUIRED_CORRECT_COUNT })}
      style={styles.meter}
    >
      {Array.from({ length: REQUIRED_CORRECT_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, index < correctCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { flexShrink: 1 },
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { width: spacing.lg, height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.unstudied },
  filled: { backgroundColor: colors.accent },
}));
