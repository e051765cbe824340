import Equal from 'lucide-react-native/icons/equal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateWpm, getUncountedReason } from '../../domain/readingSpeed';
import { formatDuration } from '../../domain/timeOfDay';
import { spacing } from '../../theme';
import { Card, CountUp, Divider, EmptyState, Icon, Text } from '../ui';

interface SpeedCardProps {
  wordCount: number;
  readingSec: number;
  previousAverageWpm: number | null;
}

/** The reading's WPM, or why it has none, above its time and length. */
export function SpeedCard({ wordCount, readingSec, previousAverageWpm }: SpeedCardProps) {
  const { t } = useTranslation('reading');
  const uncountedReason = getUncountedReason(wordCount, readingSec);
  return (
    <Card style={styles.card}>
      {uncountedReason ? (
        <EmptyState icon={TimerOff} title={t('result.noSpeed')} message={t(`result.${uncountedReason}`)} />
      ) : (
        <Speed wpm={calculateWpm(wordCount, readingSec)} averageWpm={previousAverageWpm} />
      )}
      <Divider />
      <View style={styles.figures}>
        <Figure label={t('result.time')} value={formatDuration(readingSec)} />
        <Figure label={t('result.words')} value={wordCount} />
        {previousAverageWpm !== null && <Figure label={t('result.average')} value={previousAverageWpm} />}
      </View>
    </Card>
  );
}

function compareWithAverage(wpm: number, averageWpm: number | null) {
  if (averageWpm === null) return { name: 'first', icon: Sparkles, color: 'accentText' } as const;
  if (wpm > averageWpm) return { name: 'faster', icon: TrendingUp, color: 'success' } as const;
  if (wpm < averageWpm) return { name: 'slower', icon: TrendingDown, color: 'textMuted' } as const;
  return { name: 'same', icon: Equal, color: 'textMuted' } as const;
}

function Speed({ wpm, averageWpm }: { wpm: number; averageWpm: number | null }) {
  const { t } = useTranslation('reading');
  const { name, icon, color } = compareWithAverage(wpm, averageWpm);
  return (
    <View style={styles.speed}>
      <View accessible role="img" aria-label={t('wpmValue', { wpm })} style={styles.value}>
        <CountUp variant="serifDisplay" value={wpm} />
        <Text variant="label" color="accentText">
          {t('wpm')}
        </Text>
      </View>
      <View style={styles.change}>
        <Icon icon={icon} size={16} color={color} />
        <Text variant="captionStrong" color={color} style={styles.shrink}>
          {t(`result.${name}`, { wpm: Math.abs(wpm - (averageWpm ?? wpm)) })}
        </Text>
      </View>
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string | number }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="serifHeading">{value}</Text>
      <Text variant="footnote" color="textMuted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  speed: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1, alignItems: 'center' },
});
