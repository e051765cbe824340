import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PACEMAKER_WPM, MIN_PACEMAKER_WPM, PACEMAKER_WPM_STEP } from '../../domain/pacemaker';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged } from '../../stores/preferencesSlice';
import { sizes, spacing } from '../../theme';
import { BottomPanel, Button, Icon, IconButton, RaisedPressable, Text } from '../ui';

interface ReaderControlsProps {
  isPacemakerOn: boolean;
  onTogglePacemaker: () => void;
  onFinish: () => void;
}

export function ReaderControls({ isPacemakerOn, onTogglePacemaker, onFinish }: ReaderControlsProps) {
  const { t } = useTranslation('reading');
  const dispatch = useAppDispatch();
  const wpm = useAppSelector((state) => state.preferences.pacemakerWpm);
  const setWpm = (pacemakerWpm: number) => dispatch(preferencesChanged({ pacemakerWpm }));

  return (
    <BottomPanel style={styles.panel}>
      <RaisedPressable
        tone="accent"
        aria-label={t(isPacemakerOn ? 'reader.pausePacemaker' : 'reader.startPacemaker')}
        onPress={onTogglePacemaker}
        contentStyle={styles.toggle}
      >
        <Icon icon={isPacemakerOn ? Pause : Play} size={22} color="onAccent" />
      </RaisedPressable>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('reader.slower')}
          disabled={wpm <= MIN_PACEMAKER_WPM}
          onPress={() => setWpm(wpm - PACEMAKER_WPM_STEP)}
        />
        <View accessible role="status" aria-live="polite" aria-label={t('wpmValue', { wpm })} style={styles.speed}>
          <Text variant="serifHeading">{wpm}</Text>
          <Text variant="label" color="accentText">
            {t('wpm')}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label={t('reader.faster')}
          disabled={wpm >= MAX_PACEMAKER_WPM}
          onPress={() => setWpm(wpm + PACEMAKER_WPM_STEP)}
        />
      </View>
      <Button variant="secondary" isCompact label={t('reader.finish')} onPress={onFinish} />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  toggle: { width: sizes.control, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  speed: { minWidth: sizes.touchTarget, alignItems: 'center' },
});
