import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { signOut } from '../../stores/accountThunks';
import { requestSync } from '../../stores/syncThunks';
import { RetryState, Screen, ScreenScrollView, Skeleton, TabHeader, Text, TextButton } from '../ui';
import { INDUSTRY_CARD_HEIGHT } from '../words/IndustryCard';

/** Shown after sign-in until the first pull completes, so that no question is asked without the learner's progress. */
export function FirstSyncScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(({ sync, device }) => (sync.hasFailed || !device.isOnline) && !sync.isSyncing);
  return (
    <Screen>
      <TabHeader title={t('common:tabs.Words')} />
      <ScreenScrollView hasBottomInset>
        {hasFailed ? (
          <>
            <RetryState title={t('firstSync.failed')} onRetry={() => dispatch(requestSync())} />
            <TextButton label={t('common:actions.signOut')} color="textMuted" onPress={() => dispatch(signOut())} />
          </>
        ) : (
          <>
            <Skeleton height={INDUSTRY_CARD_HEIGHT} />
            <Text color="textMuted" isCentered>
              {t('firstSync.loading')}
            </Text>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
