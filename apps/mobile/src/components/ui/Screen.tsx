import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radii, spacing } from '../../theme';

/** The root of a screen: background, top inset and keyboard avoidance. */
export function Screen({ children, hasTopInset = true }: { children: ReactNode; hasTopInset?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.body, hasTopInset && { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Set where no tab bar, `ScreenFooter` or `BottomPanel` is below the content. */
  hasBottomInset?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScreenScrollView({ hasBottomInset, contentContainerStyle, ...props }: ScreenScrollViewProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasBottomInset && { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

/** Holds the screen's main action below the scrolling content. */
export function ScreenFooter({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, { paddingBottom }, style]} {...props} />;
}

/** A raised footer with rounded top corners, for feedback and playback controls. */
export function BottomPanel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <ScreenFooter style={[styles.panel, style]} {...props} />;
}

/** The padding that keeps content clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.sm) + spacing.sm;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -6px 24px ${colors.elevation}`,
  },
}));
