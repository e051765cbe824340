import { createStylesHook, radii, spacing } from '@genba/mobile/theme';
import { Icon, Sheet, Text, Touchable } from '@genba/mobile/ui';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';

import type { DevServices } from '../devServices';
import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import { LoginControls } from './LoginControls';
import { ReminderControls } from './ReminderControls';

const TITLE = 'Developer panel';

/** A tab at the screen's edge that opens the controls of the stand-ins. */
export function DevPanel({ services }: { services: DevServices }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  return (
    <>
      <Touchable aria-label={TITLE} hitSlop={spacing.md} onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon icon={Wrench} size={12} color="onBrand" />
      </Touchable>
      {isOpen && (
        <Sheet label={TITLE} onClose={closePanel}>
          <Text variant="heading">{TITLE}</Text>
          <LoginControls onDone={closePanel} />
          <ClockControls clock={services.clock} />
          <BillingControls billing={services.billing} />
          <ReminderControls reminders={services.reminders} onDone={closePanel} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    position: 'absolute',
    top: '55%',
    right: 0,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs / 2,
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.brand,
  },
}));
