import { useAppSelector } from '@genba/mobile/hooks/useStore';
import { selectNow } from '@genba/mobile/stores/deviceSlice';
import { Button, SectionLabel, Text, TextButton } from '@genba/mobile/ui';
import { millisecondsInDay } from 'date-fns/constants';

import type { AdjustableClock } from '../AdjustableClock';

export function ClockControls({ clock }: { clock: AdjustableClock }) {
  const now = useAppSelector(selectNow);
  return (
    <>
      <SectionLabel>Clock</SectionLabel>
      <Text>{new Date(now).toLocaleString()}</Text>
      <Button
        variant="secondary"
        isCompact
        label="Forward one day"
        onPress={() => clock.advanceTime(millisecondsInDay)}
      />
      <TextButton label="Reset to real time" onPress={() => clock.advanceTime(-clock.offsetMs)} />
    </>
  );
}
