import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getChoiceText } from '../../domain/distractors';
import { getStep } from '../../domain/phases';
import type { WordResult } from '../../domain/studySession';
import { spacing } from '../../theme';
import { Icon, ListCard, SectionLabel, Text } from '../ui';
import { PhaseBadge } from '../words/WordBadges';
import { StepMeter } from './StepIndicators';

/** Fits a long single word. With less room, the status wraps below the word. */
const MIN_WORD_WIDTH = 148;

export function ResultList({ title, results }: { title: string; results: WordResult[] }) {
  if (results.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {results.map((result) => (
          <ResultRow key={result.word.id} {...result} />
        ))}
      </ListCard>
    </>
  );
}

function ResultRow({ word, initialPhase, progress }: WordResult) {
  const { t } = useTranslation(['study', 'common']);
  const step = getStep(progress);
  const from = t(`common:phases.${initialPhase}`);
  const to = t(`common:phases.${progress.phase}`);
  const hasPhaseChanged = initialPhase !== progress.phase;
  return (
    <View accessible style={styles.row}>
      <View style={styles.word}>
        <Text variant="serifSubheading" accessibilityLanguage="en">
          {word.headword}
        </Text>
        <Text variant="caption" color="textMuted" accessibilityLanguage="ja">
          {getChoiceText(word)}
        </Text>
      </View>
      <View style={styles.status}>
        {hasPhaseChanged && (
          <View role="img" aria-label={t('summary.phaseChange', { from, to })} style={styles.statusLine}>
            <Text variant="footnote" color="textMuted">
              {from}
            </Text>
            <Icon icon={ArrowRight} size={14} />
            <PhaseBadge phase={progress.phase} />
          </View>
        )}
        {!hasPhaseChanged && step === 3 && <PhaseBadge phase={progress.phase} />}
        {step !== 3 && (
          <View style={styles.statusLine}>
            <Text aria-hidden variant="label" color="textMuted">
              {t('session.step', { step })}
            </Text>
            <StepMeter step={step} progress={progress} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  word: { flexGrow: 1, flexBasis: MIN_WORD_WIDTH },
  status: { marginLeft: 'auto', alignItems: 'flex-end', gap: spacing.xs },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
