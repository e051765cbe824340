import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useHasPainted } from '../../hooks/useHasPainted';
import { createStylesHook, durations, radii, spacing } from '../../theme';
import { Entrance } from './Entrance';
import { useBottomPadding } from './Screen';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  /** The accessible name of the dialog. */
  label: string;
  onClose: () => void;
  /** Scrolls when it is taller than the screen allows. */
  children: ReactNode;
  /** Actions that stay visible below the content. */
  footer?: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. It covers toasts, so it shows its own feedback. */
export function Sheet({ label, onClose, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const hasPainted = useHasPainted();
  const handle = (
    <View style={styles.handleTarget}>
      <View style={styles.handle} />
    </View>
  );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {/* On Android a modal is a separate window, which no screen's gesture root covers. */}
      <GestureHandlerRootView style={styles.fill}>
        <Entrance effect="fade" style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Pressable role="button" aria-label={t('actions.close')} onPress={onClose} style={styles.fill} />
        </Entrance>
        <KeyboardAvoidingView behavior="padding" style={[styles.layout, { paddingTop: insets.top + spacing.xxl }]}>
          <Entrance effect="slideUp" durationMs={durations.sheet} style={styles.shrink}>
            <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom }, dragStyle]}>
              {hasPainted ? (
                <DragDetector dragOffset={dragOffset} onClose={onClose}>
                  {handle}
                </DragDetector>
              ) : (
                handle
              )}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
          </Entrance>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface DragDetectorProps {
  dragOffset: SharedValue<number>;
  onClose: () => void;
  children: ReactNode;
}

/** Moves the sheet with a drag on `children`. Attaching a gesture is slow, so it mounts after the first frame. */
function DragDetector({ dragOffset, onClose, children }: DragDetectorProps) {
  const gesture = Gesture.Pan()
    .onChange((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      // The sheet also returns when `onClose` leaves it open.
      dragOffset.set(withSpring(0, { dampingRatio: 1, duration: durations.sheet }));
    });
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  scrim: { backgroundColor: colors.scrim },
  layout: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleTarget: { alignItems: 'center', paddingVertical: spacing.md },
  handle: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
}));
