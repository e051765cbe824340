import type { Industry } from '@genba/api-types';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type PhaseCounts, PHASES } from '../../domain/phases';
import { calculatePhasePercentages, sumPhases } from '../../domain/phaseShares';
import { useIndustryContent } from '../../hooks/useCatalogue';
import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { useFocusedSelector } from '../../hooks/useStore';
import { spacing } from '../../theme';
import { Card, Dot, Notice, RetryState, Skeleton, Text, TextButton } from '../ui';
import { PhaseRing, RING_SIZE } from './PhaseRing';
import { selectMissingIndustry, selectPhaseCounts } from './statsSelectors';
import { useHasBeenFocused } from './useHasBeenFocused';
import { formatNumber } from './useMetricFormat';

const CARD_HEIGHT = RING_SIZE + 2 * spacing.lg;
const PERCENTAGE_COLUMN_WIDTH = 36;

export function PhaseCard() {
  const counts = useFocusedSelector(selectPhaseCounts);
  const missingIndustry = useFocusedSelector(selectMissingIndustry);
  const hasWords = sumPhases(counts) > 0;
  return (
    <>
      {hasWords && (
        <Card style={styles.card}>
          <PhaseRing counts={counts} />
          <PhaseLegend counts={counts} />
        </Card>
      )}
      {missingIndustry && <MissingWordsState industry={missingIndustry} hasRing={hasWords} />}
    </>
  );
}

function PhaseLegend({ counts }: { counts: PhaseCounts }) {
  const { t } = useTranslation(['stats', 'common']);
  const { fontScale } = useWindowDimensions();
  const percentages = calculatePhasePercentages(counts);
  return (
    <View style={styles.legend}>
      {PHASES.map((phase) => {
        const name = t(`common:phases.${phase}`);
        const words = t('common:wordCount', { count: counts[phase] });
        return (
          <View
            key={phase}
            accessible
            role="group"
            aria-label={t('ring.share', { name, words, percentage: percentages[phase] })}
            style={styles.row}
          >
            <Dot color={phase} />
            <Text variant="caption" style={styles.name}>
              {name}
            </Text>
            <Text variant="captionStrong">{formatNumber(counts[phase])}</Text>
            <Text
              variant="caption"
              color="textMuted"
              style={[styles.percentage, { minWidth: PERCENTAGE_COLUMN_WIDTH * fontScale }]}
            >
              {percentages[phase]}%
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** The ring leaves out an industry whose words have not been downloaded. */
function MissingWordsState({ industry, hasRing }: { industry: Industry; hasRing: boolean }) {
  const { t } = useTranslation(['stats', 'common', 'words']);
  const name = getIndustryName(industry, useLanguage());
  const { hasFailed, retryDownload } = useIndustryContent(industry.id);
  // A notice is announced when it mounts, which a preloaded screen must not do.
  const hasBeenFocused = useHasBeenFocused();
  if (!hasFailed || !hasBeenFocused) return hasRing ? null : <Skeleton height={CARD_HEIGHT} />;
  return hasRing ? (
    <Notice icon={CloudDownload} message={t('ring.incomplete', { name })}>
      <TextButton variant="captionStrong" label={t('common:actions.retry')} onPress={retryDownload} />
    </Notice>
  ) : (
    <Card>
      <RetryState title={t('words:home.loadFailed', { name })} onRetry={retryDownload} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen or with large text, the legend wraps below the ring.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  legend: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  percentage: { textAlign: 'right' },
});
