import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { addMinutesToTimeOfDay, formatTimeOfDay, formatTwoDigits, parseTimeOfDay } from '../../domain/timeOfDay';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Button, IconButton, SectionLabel, Sheet, Text, Touchable } from '../ui';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const COLUMN_COUNT = 6;

interface TimePickerSheetProps {
  /** `HH:mm`, like the argument of `onSave`. */
  initialTime: string;
  onSave: (time: string) => void;
  onClose: () => void;
}

/** An hour grid, a five-minute grid and one-minute steps reach any time in at most four taps. */
export function TimePickerSheet({ initialTime, onSave, onClose }: TimePickerSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const [time, setTime] = useState(() => parseTimeOfDay(initialTime));

  function stepTime(minuteCount: number): void {
    const newTime = addMinutesToTimeOfDay(time, minuteCount);
    setTime(newTime);
    AccessibilityInfo.announceForAccessibility(formatTimeOfDay(newTime));
  }

  function saveTime(): void {
    onSave(formatTimeOfDay(time));
    onClose();
  }

  return (
    <Sheet
      label={t('timePicker.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={saveTime} />}
    >
      <View style={styles.display}>
        <IconButton icon={Minus} label={t('timePicker.earlier')} onPress={() => stepTime(-1)} />
        <View accessible style={styles.time}>
          <Text variant="captionStrong" color="textMuted" isCentered>
            {t('timePicker.title')}
          </Text>
          <Text variant="serifDisplay" isCentered>
            {formatTimeOfDay(time)}
          </Text>
        </View>
        <IconButton icon={Plus} label={t('timePicker.later')} onPress={() => stepTime(1)} />
      </View>
      <NumberGrid
        label={t('timePicker.hour')}
        values={HOURS}
        selectedValue={time.hour}
        onSelect={(hour) => setTime({ ...time, hour })}
      />
      <NumberGrid
        label={t('timePicker.minute')}
        values={MINUTES}
        selectedValue={time.minute}
        onSelect={(minute) => setTime({ ...time, minute })}
      />
    </Sheet>
  );
}

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

function NumberGrid({ label, values, selectedValue, onSelect }: NumberGridProps) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('rowLabel', { title: label, value })}
              onPress={() => onSelect(value)}
              style={styles.target}
            >
              <View style={[styles.cell, isSelected && styles.selectedCell]}>
                <Text variant="serifStrong" color={isSelected ? 'onAccent' : 'text'}>
                  {formatTwoDigits(value)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  display: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xl },
  time: { flex: 1 },
  section: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // Rounding down keeps a row from wrapping early.
  target: { width: `${Math.floor(100 / COLUMN_COUNT)}%`, minHeight: sizes.touchTarget, padding: spacing.xs / 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceVariant,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
