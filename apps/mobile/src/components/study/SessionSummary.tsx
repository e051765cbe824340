import Award from 'lucide-react-native/icons/award';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNextDueTime, isDue } from '../../domain/phases';
import type { StudySession, WordResult } from '../../domain/studySession';
import { formatDuration } from '../../domain/timeOfDay';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatDueTime } from '../../hooks/useFormatDueTime';
import { useIsEntering } from '../../hooks/useIsEntering';
import { useAppSelector } from '../../hooks/useStore';
import { selectNow } from '../../stores/deviceSlice';
import { createStylesHook, durations, radii, spacing } from '../../theme';
import { ReminderOffer } from '../settings/ReminderOffer';
import { Card, CountUp, Entrance, Icon, Notice, ScreenFooter, ScreenScrollView, Text } from '../ui';
import { OfflineNotice, StorageFailureNotice } from '../words/DeviceNotices';
import { ResultList } from './ResultList';
import { useIsShortScreen } from './useQuestionLayout';

interface SessionSummaryProps {
  title: string;
  session: StudySession;
  getDurationSec: () => number;
  /** The buttons of the footer. */
  children: ReactNode;
}

export function SessionSummary({ title, session, getDurationSec, children }: SessionSummaryProps) {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const isEntering = useIsEntering();
  const isShortScreen = useIsShortScreen();
  const [durationSec] = useState(getDurationSec);
  const { answerCount, correctCount } = session;
  const results = Object.values(session.resultsByWordId);
  const advancedResults = results.filter(({ initialPhase, progress }) => initialPhase !== progress.phase);
  const otherResults = results.filter((result) => !advancedResults.includes(result));
  const subtitle =
    advancedResults.length > 0
      ? t('summary.advancedCount', { count: advancedResults.length })
      : t(answerCount > 0 ? 'summary.noPhaseChange' : 'summary.noAnswers');
  useAnnouncement(`${title}. ${subtitle}`);

  return (
    <>
      <ScreenScrollView tabIndex={0}>
        <View style={[styles.hero, isShortScreen && styles.compactHero]}>
          <Entrance effect="pop" durationMs={durations.emphasis} style={styles.medal}>
            <Icon icon={Award} size={isShortScreen ? 24 : 44} color="accentText" />
          </Entrance>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered>
            {subtitle}
          </Text>
        </View>
        {answerCount > 0 && (
          <View style={styles.statistics}>
            <Statistic label={t('summary.words')} value={results.length} />
            <Statistic
              label={t('summary.accuracy')}
              value={Math.round((100 * correctCount) / answerCount)}
              formatValue={(percent) => `${percent}%`}
            />
            <Statistic label={t('summary.time')} value={durationSec} formatValue={formatDuration} />
          </View>
        )}
        <StorageFailureNotice />
        <OfflineNotice />
        <DueNotice results={results} />
        <ReminderOffer />
        <ResultList title={t('summary.phaseChanges')} results={advancedResults} />
        <ResultList title={t('summary.stepProgress')} results={otherResults} />
      </ScreenScrollView>
      <ScreenFooter style={isEntering && styles.inert}>{children}</ScreenFooter>
    </>
  );
}

interface StatisticProps {
  label: string;
  value: number;
  formatValue?: (value: number) => string;
}

function Statistic({ label, value, formatValue = String }: StatisticProps) {
  const styles = useStyles();
  return (
    <Card accessible role="group" aria-label={`${label} ${formatValue(value)}`} style={styles.statistic}>
      <CountUp variant="serifTitle" value={value} formatValue={formatValue} numberOfLines={1} adjustsFontSizeToFit />
      <Text variant="footnote" color="textMuted" isCentered>
        {label}
      </Text>
    </Card>
  );
}

/** Says when the session's words can be answered next. */
function DueNotice({ results }: { results: WordResult[] }) {
  const { t } = useTranslation('study');
  const formatDueTime = useFormatDueTime();
  const now = useAppSelector(selectNow);
  const progressByWordId = Object.fromEntries(results.map(({ word, progress }) => [word.id, progress]));
  const words = results.map(({ word }) => word);
  const nextDueTime = getNextDueTime(words, progressByWordId, now);
  const dueCount = results.filter(({ progress }) => progress.phase !== 'spelled' && isDue(progress, now)).length;
  if (nextDueTime !== null) {
    return <Notice icon={Clock} message={t('summary.nextDue', { time: formatDueTime(nextDueTime) })} />;
  }
  return dueCount > 0 ? <Notice icon={RotateCw} message={t('summary.dueNow', { count: dueCount })} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  hero: { alignItems: 'center', paddingTop: spacing.xl },
  compactHero: { paddingTop: spacing.xs },
  medal: {
    marginBottom: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  statistics: { flexDirection: 'row', gap: spacing.sm },
  statistic: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  inert: { pointerEvents: 'none' },
}));
