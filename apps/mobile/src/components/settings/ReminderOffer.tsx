import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppStore } from '../../hooks/useStore';
import { preferencesChanged } from '../../stores/preferencesSlice';
import { spacing } from '../../theme';
import { Button, Card, IconTile, Notice, Text, TextButton } from '../ui';
import { PermissionNotice } from './PermissionNotice';
import { TimePickerSheet } from './TimePickerSheet';
import { useReminder } from './useReminder';

/** Offers the daily reminder the first time it is mounted after sign-in, and renders nothing on later mounts. */
export function ReminderOffer() {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [isFirstOffer] = useState(() => !store.getState().preferences.hasOfferedReminder);
  useEffect(() => {
    dispatch(preferencesChanged({ hasOfferedReminder: true }));
  }, [dispatch]);
  return isFirstOffer ? <OfferCard /> : null;
}

function OfferCard() {
  const { t } = useTranslation('settings');
  const reminder = useReminder();
  const { isEnabled, permission, time } = reminder;
  const [response, setResponse] = useState<'accepted' | 'declined' | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (response === 'accepted' && permission === 'granted') {
    return <Notice icon={BellRing} message={t('offer.accepted', { time })} />;
  }
  if (response === 'accepted' && permission !== null) return <PermissionNotice reminder={reminder} />;
  // A reminder that was turned on elsewhere is still offered if this device has not asked for the permission.
  const isAlreadySetUp = response === null && isEnabled && permission !== 'undetermined';
  if (response === 'declined' || isAlreadySetUp) return null;

  function acceptOffer(): void {
    setResponse('accepted');
    void reminder.enableReminder();
  }

  return (
    <Card role="group" aria-label={t('offer.title')} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={Bell} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t('offer.title')}</Text>
          <Text variant="caption" color="textMuted">
            {t('offer.message')}
          </Text>
        </View>
      </View>
      <View>
        <Button
          variant="secondary"
          isCompact
          isLoading={response === 'accepted'}
          label={t('offer.accept', { time })}
          onPress={acceptOffer}
        />
        <View style={styles.actions}>
          <TextButton variant="captionStrong" label={t('offer.changeTime')} onPress={() => setIsPickerOpen(true)} />
          <TextButton
            variant="captionStrong"
            color="textMuted"
            label={t('offer.decline')}
            onPress={() => setResponse('declined')}
          />
        </View>
      </View>
      {isPickerOpen && (
        <TimePickerSheet initialTime={time} onSave={reminder.setTime} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
