import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { Entrance } from './Entrance';
import { Text } from './Text';
import { TextButton } from './TextButton';

const VISIBLE_DURATION_MS = 6000;
/** Keeps the toast above a tab bar or a footer button. */
const BOTTOM_OFFSET = 96;

interface Toast {
  message: string;
  actions?: { label: string; onPress: () => void }[];
}

/** Replaces the visible toast; `null` hides it. */
type ShowToast = (toast: Toast | null) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast() requires a ToastProvider ancestor');
});

export function useToast(): ShowToast {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Entrance key={toast.message} role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Text variant="caption" color="onBrand" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.message}>
            {toast.message}
          </Text>
          <View style={styles.actions}>
            {toast.actions?.map((action) => (
              <TextButton
                key={action.label}
                label={action.label}
                variant="captionStrong"
                color="onBrandAccent"
                onPress={() => {
                  setToast(null);
                  action.onPress();
                }}
              />
            ))}
          </View>
        </Entrance>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.brand,
    boxShadow: `0 6px 20px ${colors.elevation}`,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row' },
}));
