import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessageKey } from '../../i18n/errorMessages';
import { IconButton, Notice, TextField, type TextFieldProps } from '../ui';
import type { AuthErrorKey } from './authSchemas';

/** A text field that is bound to `name` in the surrounding `FormProvider`. */
export function AuthField({ name, ...props }: TextFieldProps & { name: 'email' | 'password' | 'code' }) {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value, onChange, onBlur } = field;
  const errorKey = fieldState.error?.message as AuthErrorKey | undefined;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorKey && t(`errors.${errorKey}`)}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props: Partial<TextFieldProps>) {
  const { t } = useTranslation('auth');
  return (
    <AuthField
      name="email"
      label={t('email')}
      icon={Mail}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Partial<TextFieldProps> & { isNew: boolean }) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <AuthField
      name="password"
      label={t('password')}
      hint={isNew ? t('passwordHint') : undefined}
      icon={KeyRound}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          tone="plain"
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** Shows a failure that belongs to no single field. */
export function RequestErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation(['auth', 'common']);
  return error ? <Notice isError icon={CircleAlert} message={t(getErrorMessageKey(error))} /> : null;
}
