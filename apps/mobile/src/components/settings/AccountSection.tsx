import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../stores/accountSlice';
import { Icon, ListCard, ListRow, SectionLabel } from '../ui';
import { DeleteAccountSheet, SignOutSheet } from './AccountSheets';
import { RowIcon } from './SettingsRows';
import { SyncRow } from './SyncRow';

export function AccountSection() {
  const { t } = useTranslation(['settings', 'common']);
  const email = useAppSelector((state) => selectAccount(state)?.email);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionLabel>{t('sections.account')}</SectionLabel>
      <ListCard>
        {/* Only an Apple account can lack an e-mail address. */}
        <ListRow
          title={t('account.signedInAs')}
          subtitle={email ?? t('account.apple')}
          leading={<RowIcon icon={UserRound} />}
        />
        <SyncRow />
        <ListRow
          title={t('common:actions.signOut')}
          leading={<RowIcon icon={LogOut} />}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          title={t('deleteAccount.row')}
          titleColor="error"
          leading={<Icon icon={Trash2} color="error" />}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onCancel={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onCancel={closeSheet} />}
    </>
  );
}
