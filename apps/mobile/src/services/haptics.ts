import * as Haptics from 'expo-haptics';

export type HapticKind = 'press' | 'success' | 'error';

const triggers: Record<HapticKind, () => Promise<void>> = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function triggerHaptic(kind: HapticKind): void {
  // A device without a haptic engine rejects the call.
  triggers[kind]().catch(() => {});
}
