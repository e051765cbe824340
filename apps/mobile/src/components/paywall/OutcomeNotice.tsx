import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { EntitlementOutcome } from '../../stores/entitlementThunks';
import { type IconComponent, Notice } from '../ui';
import { useStoreTitle } from './useStoreTitle';

const APPEARANCES: Record<EntitlementOutcome, { icon: IconComponent; isError?: boolean }> = {
  unlocked: { icon: CircleCheck },
  pending: { icon: Hourglass },
  verificationDeferred: { icon: Hourglass },
  cancelled: { icon: Info },
  noSubscription: { icon: Info },
  storeUnreachable: { icon: CloudOff, isError: true },
  refused: { icon: CircleAlert, isError: true },
  invalidReceipt: { icon: CircleAlert, isError: true },
  otherAccount: { icon: CircleAlert, isError: true },
};

export function OutcomeNotice({ outcome }: { outcome: EntitlementOutcome }) {
  const { t } = useTranslation('paywall');
  const message = t(`outcomes.${outcome}`, { store: useStoreTitle() });
  return <Notice {...APPEARANCES[outcome]} message={message} />;
}
