import { useTranslation } from 'react-i18next';

import { useHasPainted } from '../../hooks/useHasPainted';
import { SubscriptionSection } from '../paywall/SubscriptionSection';
import { Screen, ScreenScrollView, StackHeader } from '../ui';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DisplaySection, StudySection } from './PreferenceSections';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  // The sections below the first screenful render in the background.
  const hasPainted = useHasPainted();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScreenScrollView hasBottomInset>
        <ReminderSection />
        <StudySection />
        <SubscriptionSection />
        {hasPainted && (
          <>
            <DisplaySection />
            <AccountSection />
            <AboutSection />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
