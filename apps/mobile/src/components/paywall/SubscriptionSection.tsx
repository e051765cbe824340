import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAppSelector } from '../../hooks/useStore';
import { MANAGE_SUBSCRIPTION_URL } from '../../services/billing/storeName';
import { selectIsPremium } from '../../stores/learnerSelectors';
import { useColors } from '../../theme';
import { Icon, ListCard, ListRow, SectionLabel } from '../ui';
import { OutcomeNotice } from './OutcomeNotice';
import { useBillingActions } from './useBillingActions';

const DATE_LOCALES = { en: 'en-GB', ja: 'ja-JP' };

/** The Settings section, with its own label. Its parts are siblings, so the parent's `gap` spaces them. */
export function SubscriptionSection() {
  const { t } = useTranslation('paywall');
  const colors = useColors();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const isPremium = useAppSelector(selectIsPremium);
  const hasSubscribed = useAppSelector((state) => state.learner.premiumUntil !== null);
  const { activeAction, outcome, restorePurchases } = useBillingActions();
  const isRestoring = activeAction === 'restore';

  return (
    <>
      <SectionLabel>{t('section.title')}</SectionLabel>
      <ListCard>
        <StatusRow />
        {!isPremium && (
          <ListRow
            leading={<Icon icon={LockOpen} color="accentText" />}
            title={t('section.upgrade')}
            titleColor="accentText"
            trailing={<Icon icon={ChevronRight} color="textMuted" />}
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )}
        {/* A lapsed subscription can still be in the store's billing retry, so its link stays. */}
        {hasSubscribed && (
          <ListRow
            role="link"
            leading={<Icon icon={CreditCard} color="brandText" />}
            title={t('section.manage')}
            trailing={<Icon icon={ExternalLink} size={18} color="textMuted" />}
            onPress={() => openUrl(MANAGE_SUBSCRIPTION_URL)}
          />
        )}
        <ListRow
          leading={<Icon icon={RotateCcw} color="brandText" />}
          title={t('section.restore')}
          aria-busy={isRestoring}
          disabled={isRestoring}
          trailing={isRestoring && <ActivityIndicator aria-hidden color={colors.textMuted} />}
          onPress={restorePurchases}
        />
      </ListCard>
      {outcome && <OutcomeNotice outcome={outcome} />}
    </>
  );
}

function StatusRow() {
  const { t } = useTranslation('paywall');
  const locale = DATE_LOCALES[useLanguage()];
  const isPremium = useAppSelector(selectIsPremium);
  const premiumUntil = useAppSelector((state) => state.learner.premiumUntil);
  const date =
    premiumUntil &&
    new Date(premiumUntil).toLocaleDateString(locale, { year: 'numeric', month: 'long', day: 'numeric' });
  return (
    <ListRow
      leading={<Icon icon={Crown} color="brandText" />}
      title={t(isPremium ? 'section.premiumPlan' : 'section.freePlan')}
      subtitle={date ? t(isPremium ? 'section.activeUntil' : 'section.endedOn', { date }) : t('section.freeScope')}
    />
  );
}
