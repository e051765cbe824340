import type { Word } from '@genba/api-types';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPhase } from '../../domain/phases';
import { useAppSelector } from '../../hooks/useStore';
import { selectExcludedWordIds, selectWordProgress } from '../../stores/learnerSelectors';
import { createStylesHook, radii, spacing } from '../../theme';
import { Badge, Checkmark, ListRow, Touchable } from '../ui';
import { useIsStacked } from './useIsStacked';
import { PhaseBadge, PremiumBadge } from './WordBadges';

const CHECKMARK_COLUMN_WIDTH = 36;

interface WordRowProps {
  word: Word;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (word: Word) => void;
}

/** Consecutive rows draw one card, since a virtualised list has no parent to draw it. */
export const WordRow = memo(function WordRow({ word, isFirst, isLast, isSelected, onPress }: WordRowProps) {
  const { t } = useTranslation('words');
  const styles = useStyles();
  const phase = useAppSelector((state) => getPhase(selectWordProgress(state, word.id)));
  const isKnown = useAppSelector((state) => selectExcludedWordIds(state).has(word.id));
  const isSelecting = isSelected !== undefined;
  const isStacked = useIsStacked(isSelecting ? CHECKMARK_COLUMN_WIDTH : 0);
  const checkmark = isSelecting && <Checkmark isChecked={isSelected} />;

  function renderStatus() {
    if (word.isLocked) return <PremiumBadge />;
    return isKnown ? <Badge icon={EyeOff} label={t('list.known')} /> : <PhaseBadge phase={phase} />;
  }

  return (
    <View testID="word-row" style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        disabled={isSelecting && word.isLocked}
        onPress={() => onPress(word)}
        style={!isFirst && styles.divider}
      >
        <ListRow
          title={word.headword}
          titleVariant="serifSubheading"
          titleColor={word.isLocked || isKnown ? 'textMuted' : 'text'}
          subtitle={word.meaningsJa.join('、')}
          leading={!isStacked && checkmark}
          trailing={!isStacked && renderStatus()}
        />
        {isStacked && (
          <View style={styles.stackedStatus}>
            {checkmark}
            {renderStatus()}
          </View>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  stackedStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: spacing.md,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
