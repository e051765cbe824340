import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, durations, radii, spacing } from '../../theme';
import { Icon, type IconComponent, ListRow, Text } from '../ui';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const THUMB_MARGIN = 3;

interface RowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
}

export function RowIcon({ icon }: { icon: IconComponent }) {
  return <Icon icon={icon} color="brandText" />;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({
  icon,
  isOn,
  onChange,
  ...texts
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const thumbStyle = {
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform' as const,
    transitionDuration: isMotionReduced ? 0 : durations.enter,
  };
  return (
    <ListRow
      {...texts}
      role="switch"
      aria-label={texts.title}
      aria-checked={isOn}
      leading={<RowIcon icon={icon} />}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

/** Opens a screen or a sheet. `value` is the setting's current value. */
export function NavigationRow({
  icon,
  title,
  subtitle,
  value,
  onPress,
}: RowProps & { value?: string; onPress: () => void }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const spokenValue = value ?? subtitle;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={spokenValue ? t('rowLabel', { title, value: spokenValue }) : title}
      leading={<RowIcon icon={icon} />}
      trailing={
        <View style={styles.trailing}>
          {value ? (
            <Text color="textMuted" style={styles.value}>
              {value}
            </Text>
          ) : null}
          <Icon icon={ChevronRight} color="textMuted" />
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_MARGIN,
    padding: THUMB_MARGIN,
    borderRadius: radii.pill,
    backgroundColor: colors.unstudied,
  },
  activeTrack: { backgroundColor: colors.memorised },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
    boxShadow: `0 1px 3px ${colors.elevation}`,
  },
  trailing: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1, textAlign: 'right' },
}));
