import { useNavigation, useScrollToTop } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { buildPeriodStats, type Period, type StudyHistory } from '../../domain/dailyStats';
import { METRICS } from '../../domain/metricSeries';
import { useFocusedSelector } from '../../hooks/useStore';
import { spacing } from '../../theme';
import { Card, EmptyState, IconButton, Screen, SegmentedControl, Skeleton, TabHeader } from '../ui';
import { METRIC_CARD_HEIGHT, MetricCard } from './MetricCard';
import { PhaseCard } from './PhaseCard';
import { selectStudyHistory } from './statsSelectors';

const PERIODS = ['week', 'cumulative'] as const satisfies Period[];

export function MyPageScreen() {
  // A preload renders it in the background, where a tap can interrupt it.
  const isRendered = useDeferredValue(true, useNavigation().isFocused());
  return isRendered && <MyPageContent />;
}

function MyPageContent() {
  const { t } = useTranslation(['common', 'settings']);
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <GestureHandlerRootView>
      <Screen>
        <TabHeader title={t('tabs.MyPage')}>
          <IconButton icon={Settings} label={t('settings:title')} onPress={() => navigation.navigate('Settings')} />
        </TabHeader>
        <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
          <PhaseCard />
          <HistorySection />
        </ScrollView>
      </Screen>
    </GestureHandlerRootView>
  );
}

function HistorySection() {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  // After a session the tab opens at once, and the charts follow in the background.
  const history = useDeferredValue(useFocusedSelector(selectStudyHistory));
  if (history.events.length > 0 || history.memorisedTimestamps.length > 0) return <MetricCharts history={history} />;
  return (
    <Card style={styles.emptyCard}>
      <EmptyState
        icon={ChartColumn}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => navigation.navigate('Main', { screen: 'Words' }) }}
      />
    </Card>
  );
}

const MetricCharts = memo(function MetricCharts({ history }: { history: StudyHistory }) {
  const { t } = useTranslation('stats');
  const [period, setPeriod] = useState<Period>('week');
  // The toggle commits at once, and the charts render in the background.
  const chartPeriod = useDeferredValue(period);
  const mountedChartCount = useDeferredValue<number>(METRICS.length, 0);
  const stats = useMemo(() => buildPeriodStats(history, chartPeriod), [history, chartPeriod]);

  return (
    <>
      <SegmentedControl
        label={t('period.label')}
        options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {METRICS.map((metric, index) =>
        index < mountedChartCount ? (
          <MetricCard key={metric} metric={metric} stats={stats} />
        ) : (
          <Skeleton key={metric} height={METRIC_CARD_HEIGHT} />
        ),
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  emptyCard: { flexGrow: 1 },
});
