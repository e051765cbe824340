import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNextDueTime, getStep, REQUIRED_CORRECT_COUNT } from '../../domain/phases';
import { useFormatDueTime } from '../../hooks/useFormatDueTime';
import { useFocusedSelector } from '../../hooks/useStore';
import { selectReviewWords, selectStartedWords } from '../../stores/catalogueSelectors';
import { selectNow } from '../../stores/deviceSlice';
import { selectProgressByWordId } from '../../stores/learnerSelectors';
import { createStylesHook, radii, spacing } from '../../theme';
import { Button, Icon, Text } from '../ui';
import { useIsStacked } from './useIsStacked';

const selectAlmostMemorisedCount = createSelector(
  [selectReviewWords, selectProgressByWordId],
  (words, progressByWordId) =>
    words.filter(
      ({ id }) =>
        getStep(progressByWordId[id]) === 2 && progressByWordId[id]?.step2Correct === REQUIRED_CORRECT_COUNT - 1,
    ).length,
);

const selectNextDueTime = createSelector([selectStartedWords, selectProgressByWordId, selectNow], getNextDueTime);

/** The review that is available now, or when the next one is. Absent until a word has been started. */
export function TodayCard() {
  const { t } = useTranslation('words');
  const styles = useStyles();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  const formatDueTime = useFormatDueTime();
  const reviewCount = useFocusedSelector((state) => selectReviewWords(state).length);
  const almostMemorisedCount = useFocusedSelector(selectAlmostMemorisedCount);
  const nextDueTime = useFocusedSelector(selectNextDueTime);

  function getMessage(): string | null {
    if (almostMemorisedCount > 0) return t('today.almostMemorised', { count: almostMemorisedCount });
    if (reviewCount > 0) return t('today.reviewMessage');
    return nextDueTime === null ? null : t('today.waitingMessage', { time: formatDueTime(nextDueTime) });
  }

  const message = getMessage();
  if (message === null) return null;
  return (
    <View style={[styles.card, !isStacked && styles.inlineCard]}>
      <View style={!isStacked && styles.inlineTexts}>
        <Text variant="label" color="onBrandAccent">
          {t('today.label')}
        </Text>
        <Text variant="subheading" color="onBrand">
          {reviewCount > 0 ? t('today.reviewTitle', { count: reviewCount }) : t('today.waitingTitle')}
        </Text>
        <Text variant="caption" color="onBrandMuted">
          {message}
        </Text>
      </View>
      {reviewCount > 0 ? (
        <Button
          isCompact
          icon={Play}
          label={t('today.review')}
          onPress={() => navigation.navigate('StudySession', { source: { kind: 'review' } })}
        />
      ) : (
        !isStacked && <Icon icon={CircleCheck} size={spacing.xxl} color="onBrandAccent" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
  },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  inlineTexts: { flex: 1 },
}));
