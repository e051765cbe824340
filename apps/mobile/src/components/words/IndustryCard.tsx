import type { Industry, Unit } from '@genba/api-types';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IndustryContent } from '../../domain/content';
import { countPhases, getPhase, type PhaseCounts, PHASES } from '../../domain/phases';
import { useContentDownload } from '../../hooks/useCatalogue';
import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { useAppSelector, useFocusedSelector } from '../../hooks/useStore';
import { selectIndustryContent } from '../../stores/catalogueSelectors';
import { selectExcludedWordIds, selectProgressByWordId } from '../../stores/learnerSelectors';
import { spacing } from '../../theme';
import { getIndustryIcon } from '../industries/industryIcons';
import { Button, Card, Dot, IconTile, RetryState, Skeleton, Text, Touchable } from '../ui';
import { CompletionActions } from './CompletionActions';
import { PhaseBar } from './PhaseBar';
import { UnitChips } from './UnitChips';
import { useIsStacked } from './useIsStacked';

/** The height at the default text size, for skeletons. */
export const INDUSTRY_CARD_HEIGHT = 208;

const NO_BREAK_SPACE = '\u00a0';

interface IndustryCardProps {
  industry: Industry;
  /** Reserves the card's space in the first frame, and renders it afterwards. */
  isDeferred: boolean;
}

export const IndustryCard = memo(function IndustryCard({ industry, isDeferred }: IndustryCardProps) {
  const name = getIndustryName(industry, useLanguage());
  const content = useAppSelector((state) => selectIndustryContent(state, industry.id));
  const isRendered = useDeferredValue(true, !isDeferred);
  if (!isRendered) return <View style={styles.placeholder} />;
  if (!content) return <MissingIndustryCard industryId={industry.id} name={name} />;
  return <LoadedIndustryCard industry={industry} name={name} content={content} />;
});

function MissingIndustryCard({ industryId, name }: { industryId: string; name: string }) {
  const { t } = useTranslation('words');
  const { hasFailed, retryDownload } = useContentDownload(industryId);
  if (!hasFailed) return <Skeleton height={INDUSTRY_CARD_HEIGHT} />;
  return (
    <Card>
      <RetryState title={t('home.loadFailed', { name })} onRetry={retryDownload} />
    </Card>
  );
}

function LoadedIndustryCard({
  industry,
  name,
  content,
}: {
  industry: Industry;
  name: string;
  content: IndustryContent;
}) {
  const { t } = useTranslation(['words', 'common']);
  const language = useLanguage();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  const progressByWordId = useFocusedSelector(selectProgressByWordId);
  const excludedIds = useFocusedSelector(selectExcludedWordIds);
  const industryId = industry.id;
  const counts = countPhases(content.words, progressByWordId);
  const studyWords = content.words.filter((word) => !word.isLocked && !excludedIds.has(word.id));
  const isComplete =
    studyWords.length > 0 && studyWords.every((word) => getPhase(progressByWordId[word.id]) === 'spelled');
  const wordCountText = t('common:wordCount', { count: content.words.length, lng: 'en' });

  const openUnit = useCallback(
    (unit: Unit): void => {
      const params = { industryId, unitId: unit.id };
      if (unit.isLocked) navigation.navigate('Paywall', { destination: { name: 'WordList', params } });
      else navigation.navigate('WordList', params);
    },
    [industryId, navigation],
  );

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={[styles.header, !isStacked && styles.inlineHeader]}>
        <Touchable
          aria-label={t('home.openWordList', { name })}
          onPress={() => navigation.navigate('WordList', { industryId })}
          style={[styles.title, !isStacked && styles.fill]}
        >
          <IconTile icon={getIndustryIcon(industry.iconName)} />
          <View style={styles.fill}>
            <Text variant="subheading">{name}</Text>
            <Text variant="serifCaption" color="textMuted">
              {language === 'ja' ? `${industry.nameEn} · ${wordCountText.replace(' ', NO_BREAK_SPACE)}` : wordCountText}
            </Text>
          </View>
        </Touchable>
        <Button
          isCompact
          label={t('home.study')}
          accessibleName={t('home.studyIndustry', { name })}
          onPress={() => navigation.navigate('StudySetup', { industryId })}
        />
      </View>
      <PhaseBar counts={counts} />
      <PhaseCountRow counts={counts} />
      {isComplete && (
        <CompletionActions
          industryId={industryId}
          nextLockedUnit={content.units.find((unit) => unit.isLocked)}
          onUnitPress={openUnit}
        />
      )}
      <UnitChips units={content.units} onUnitPress={openUnit} />
    </Card>
  );
}

function PhaseCountRow({ counts }: { counts: PhaseCounts }) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <View style={styles.counts}>
      {PHASES.map((phase) => (
        <View
          key={phase}
          accessible
          role="group"
          aria-label={`${t(`phases.${phase}`)} ${counts[phase]}`}
          style={isStacked && styles.stackedCount}
        >
          <Text variant="serifHeading">{counts[phase]}</Text>
          <View style={styles.legend}>
            <Dot color={phase} />
            <Text variant="footnote" color="textMuted">
              {t(`phases.${phase}`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: INDUSTRY_CARD_HEIGHT },
  card: { gap: spacing.md, paddingBottom: spacing.md },
  header: { gap: spacing.sm },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
  },
  stackedCount: { minWidth: '48%' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
