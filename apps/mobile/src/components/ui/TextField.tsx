import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  createStylesHook,
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textVariants,
  useActiveColorScheme,
  useColors,
} from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  icon?: IconComponent;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, icon, error, hint, trailing, style, onFocus, onBlur, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          Boolean(trailing) && styles.withTrailing,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textMuted'}
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  withTrailing: { paddingRight: spacing.xs },
  focused: { borderColor: colors.brandText },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    fontSize: textVariants.subheading.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  message: { paddingHorizontal: spacing.xs },
}));
