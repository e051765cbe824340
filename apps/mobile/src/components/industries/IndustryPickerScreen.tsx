import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../core/navigation/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { signOut } from '../../stores/accountThunks';
import { selectSelectedIndustries } from '../../stores/catalogueSelectors';
import { updateSettings } from '../../stores/learnerThunks';
import { Screen, StackHeader, TabHeader, TextButton } from '../ui';
import { IndustryPicker } from './IndustryPicker';

/** The Japanese counter つ is used up to 9. */
const MAX_SMALL_COUNT = 9;

export function FirstIndustryPickerScreen() {
  const { t } = useTranslation(['industries', 'common']);
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <TabHeader title={t('firstTitle')} />
      <IndustryPicker
        subtitle={t('subtitle')}
        initialIds={[]}
        getConfirmLabel={(count) => t(count <= MAX_SMALL_COUNT ? 'start' : 'startMany', { count })}
        onConfirm={(selectedIndustryIds) => dispatch(updateSettings({ selectedIndustryIds }))}
        failureAction={
          <TextButton label={t('common:actions.signOut')} color="textMuted" onPress={() => dispatch(signOut())} />
        }
      />
    </Screen>
  );
}

export function IndustryPickerScreen({ navigation }: StackScreenProps<'IndustryPicker'>) {
  const { t } = useTranslation('industries');
  const dispatch = useAppDispatch();
  const selectedIndustries = useAppSelector(selectSelectedIndustries);
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <IndustryPicker
        subtitle={t('editSubtitle')}
        initialIds={selectedIndustries.map((industry) => industry.id)}
        getConfirmLabel={(count) => t('save', { count })}
        onConfirm={(selectedIndustryIds) => {
          dispatch(updateSettings({ selectedIndustryIds }));
          navigation.popTo('Main', { screen: 'Words' });
        }}
      />
    </Screen>
  );
}
