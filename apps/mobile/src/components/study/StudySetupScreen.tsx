import type { Phase } from '@genba/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../core/navigation/routes';
import type { IndustryContent } from '../../domain/content';
import { PHASES } from '../../domain/phases';
import { SESSION_SIZES, STUDY_ORDERS, type StudySetup } from '../../domain/studySetup';
import { useIndustryContent } from '../../hooks/useCatalogue';
import { useFormatDueTime } from '../../hooks/useFormatDueTime';
import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector, useFocusedSelector } from '../../hooks/useStore';
import { selectIndustry } from '../../stores/catalogueSelectors';
import { selectStudyRange, selectStudySetup, type StudyRange } from '../../stores/studySessionSelectors';
import { rememberStudySetup } from '../../stores/studySessionThunks';
import { sizes, spacing } from '../../theme';
import {
  Button,
  Chip,
  Divider,
  RetryState,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SectionLabel,
  SegmentedControl,
  Skeleton,
  StackHeader,
  Text,
} from '../ui';
import { UNIT_PICKER_HEIGHT, UnitPicker } from './UnitPicker';

type StudySetupScreenProps = StackScreenProps<'StudySetup'>;

export function StudySetupScreen(props: StudySetupScreenProps) {
  const { t } = useTranslation(['study', 'words']);
  const language = useLanguage();
  const { industryId, unitId } = props.route.params;
  const industry = useAppSelector((state) => selectIndustry(state, industryId));
  const { content, hasFailed, retryDownload } = useIndustryContent(industryId);
  return (
    <Screen>
      <StackHeader title={industry && t('setup.title', { name: getIndustryName(industry, language) })} />
      {content ? (
        <SetupForm key={`${industryId}/${unitId}`} content={content} {...props} />
      ) : (
        <ScreenScrollView hasBottomInset>
          {hasFailed ? (
            <RetryState title={t('words:list.loadFailed')} onRetry={retryDownload} />
          ) : (
            <Skeleton height={UNIT_PICKER_HEIGHT} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function SetupForm({ content, navigation, route }: StudySetupScreenProps & { content: IndustryContent }) {
  const { t } = useTranslation(['study', 'common']);
  const dispatch = useAppDispatch();
  const { industryId, unitId } = route.params;
  const rememberedSetup = useAppSelector((state) => selectStudySetup(state, industryId));
  const [setup, setSetup] = useState(unitId ? { ...rememberedSetup, unitIds: [unitId] } : rememberedSetup);
  const range = useFocusedSelector((state) => selectStudyRange(state, industryId, setup));

  function changeSetup(changes: Partial<StudySetup>): void {
    const changedSetup = { ...setup, ...changes };
    setSetup(changedSetup);
    dispatch(rememberStudySetup(industryId, changedSetup));
  }

  function togglePhase(phase: Phase): void {
    const { phases } = setup;
    changeSetup({ phases: phases.includes(phase) ? phases.filter((other) => other !== phase) : [...phases, phase] });
  }

  function startSession(): void {
    dispatch(rememberStudySetup(industryId, setup));
    navigation.replace('StudySession', { source: { kind: 'setup', industryId } });
  }

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <UnitPicker
          content={content}
          unitIds={setup.unitIds}
          onChange={(unitIds) => changeSetup({ unitIds })}
          onLockedUnitPress={(unit) =>
            navigation.navigate('Paywall', {
              destination: { name: 'StudySetup', params: { industryId, unitId: unit.id } },
            })
          }
        />
        <SectionLabel>{t('setup.phases')}</SectionLabel>
        <View role="group" aria-label={t('setup.phases')} style={styles.phases}>
          {PHASES.map((phase) => (
            <Chip
              key={phase}
              label={t(`common:phases.${phase}`)}
              isSelected={setup.phases.includes(phase)}
              onPress={() => togglePhase(phase)}
            />
          ))}
        </View>
        <SectionLabel>{t('setup.order')}</SectionLabel>
        <SegmentedControl
          label={t('setup.order')}
          options={STUDY_ORDERS.map((order) => ({ value: order, label: t(`setup.orders.${order}`) }))}
          value={setup.order}
          onChange={(order) => changeSetup({ order })}
        />
        <SectionLabel>{t('setup.size')}</SectionLabel>
        <SegmentedControl
          label={t('setup.size')}
          options={SESSION_SIZES.map((size) => ({ value: size, label: String(size) }))}
          value={setup.size}
          onChange={(size) => changeSetup({ size })}
        />
      </ScreenScrollView>
      <Divider />
      <ScreenFooter>
        <RangeStatus range={range} />
        <Button label={t('setup.start')} isDisabled={range.dueWords.length === 0} onPress={startSession} />
      </ScreenFooter>
    </>
  );
}

function RangeStatus({ range: { dueWords, waitingCount, nextDueTime } }: { range: StudyRange }) {
  const { t } = useTranslation('study');
  const formatDueTime = useFormatDueTime();
  const isEmpty = dueWords.length === 0;
  const time = nextDueTime === null ? null : formatDueTime(nextDueTime);
  return (
    <View role="status" aria-live="polite" style={styles.status}>
      <Text variant="captionStrong" color={isEmpty ? 'text' : 'textMuted'} isCentered>
        {isEmpty ? t('setup.empty') : t('setup.dueCount', { count: dueWords.length })}
      </Text>
      {time !== null && (
        <Text variant="caption" color="textMuted" isCentered>
          {isEmpty ? t('setup.nextDue', { time }) : t('setup.waitingCount', { count: waitingCount, time })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  phases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  status: { minHeight: sizes.touchTarget - spacing.xs, justifyContent: 'center' },
});
