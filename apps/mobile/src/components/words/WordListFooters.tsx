import type { Unit } from '@genba/api-types';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectExcludedWordIds } from '../../stores/learnerSelectors';
import { setWordsExcluded } from '../../stores/learnerThunks';
import { Button, ScreenFooter, TextButton, useToast } from '../ui';

export function UnitFooter({ unit }: { unit: Unit }) {
  const { t } = useTranslation('words');
  const navigation = useNavigation();
  const params = { industryId: unit.industryId, unitId: unit.id };
  return (
    <ScreenFooter>
      {unit.isLocked ? (
        <Button icon={Lock} label={t('list.unlockUnit')} onPress={() => navigation.navigate('Paywall', {})} />
      ) : (
        <Button label={t('list.studyUnit')} onPress={() => navigation.navigate('StudySetup', params)} />
      )}
    </ScreenFooter>
  );
}

interface SelectionFooterProps {
  selectedIds: ReadonlySet<string>;
  selectableIds: readonly string[];
  /** null leaves selection mode. */
  onChange: (selectedIds: ReadonlySet<string> | null) => void;
}

/** Marks the selected words as known, or returns them to study when all of them are known. */
export function SelectionFooter({ selectedIds, selectableIds, onChange }: SelectionFooterProps) {
  const { t } = useTranslation(['words', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const excludedIds = useAppSelector(selectExcludedWordIds);
  const unknownIds = [...selectedIds].filter((id) => !excludedIds.has(id));
  const isMarking = unknownIds.length > 0;
  const changedIds = isMarking ? unknownIds : [...selectedIds];
  const count = changedIds.length;
  const isAllSelected = selectedIds.size > 0 && selectableIds.every((id) => selectedIds.has(id));

  function applySelection(): void {
    dispatch(setWordsExcluded(changedIds, isMarking));
    onChange(null);
    showToast({
      message: t(isMarking ? 'list.markedKnown' : 'list.unmarkedKnown', { count }),
      actions: [{ label: t('common:actions.undo'), onPress: () => dispatch(setWordsExcluded(changedIds, !isMarking)) }],
    });
  }

  return (
    <ScreenFooter style={{ paddingTop: 0, gap: 0 }}>
      <TextButton
        label={t(isAllSelected ? 'list.deselectAll' : 'list.selectAll')}
        onPress={() => onChange(new Set(isAllSelected ? [] : selectableIds))}
      />
      <Button
        label={count === 0 ? t('list.chooseWords') : t(isMarking ? 'list.markKnown' : 'list.unmarkKnown', { count })}
        isDisabled={count === 0}
        onPress={applySelection}
      />
    </ScreenFooter>
  );
}
