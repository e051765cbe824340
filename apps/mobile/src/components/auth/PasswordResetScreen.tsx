import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../core/navigation/routes';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { getErrorMessageKey } from '../../i18n/errorMessages';
import { startSession } from '../../stores/accountThunks';
import { Button, Screen, ScreenScrollView, StackHeader, Text, TextButton, useToast } from '../ui';
import { AuthField, EmailField, PasswordField, RequestErrorNotice } from './AuthFields';
import { resetConfirmationSchema, resetRequestSchema } from './authSchemas';
import { useAuthForm } from './useAuthForm';

export function PasswordResetScreen({ route }: StackScreenProps<'PasswordReset'>) {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const language = useLanguage();
  const [recipient, setRecipient] = useState<string | null>(null);

  async function sendCode(email: string): Promise<void> {
    await api.requestPasswordReset({ email, language });
    setRecipient(email);
  }

  return (
    <Screen>
      <StackHeader title={t('reset.title')} />
      <ScreenScrollView hasBottomInset>
        {recipient === null ? (
          <CodeRequestForm email={route.params.email} sendCode={sendCode} />
        ) : (
          <NewPasswordForm email={recipient} sendCode={sendCode} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

interface ResetFormProps {
  email: string;
  sendCode: (email: string) => Promise<void>;
}

function CodeRequestForm({ email, sendCode }: ResetFormProps) {
  const { t } = useTranslation('auth');
  const { form, isSubmitting, requestError, submitForm } = useAuthForm(resetRequestSchema, { email }, (values) =>
    sendCode(values.email),
  );
  return (
    <FormProvider {...form}>
      <Text color="textMuted">{t('reset.requestMessage')}</Text>
      <EmailField autoFocus returnKeyType="send" onSubmitEditing={submitForm} />
      <RequestErrorNotice error={requestError} />
      <Button label={t('reset.sendCode')} isLoading={isSubmitting} onPress={submitForm} />
    </FormProvider>
  );
}

function NewPasswordForm({ email, sendCode }: ResetFormProps) {
  const { t } = useTranslation(['auth', 'common']);
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { form, isSubmitting, requestError, submitForm } = useAuthForm(
    resetConfirmationSchema,
    { code: '', password: '' },
    async (values) => dispatch(startSession(await api.confirmPasswordReset({ email, ...values }))),
  );

  function resendCode(): void {
    sendCode(email).then(
      () => showToast({ message: t('reset.resent') }),
      (error: unknown) => showToast({ message: t(getErrorMessageKey(error)) }),
    );
  }

  return (
    <FormProvider {...form}>
      <Text color="textMuted">{t('reset.confirmMessage', { email })}</Text>
      <AuthField
        name="code"
        label={t('reset.code')}
        icon={Hash}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
      />
      <PasswordField isNew label={t('reset.newPassword')} onSubmitEditing={submitForm} />
      <RequestErrorNotice error={requestError} />
      <Button label={t('reset.confirm')} isLoading={isSubmitting} onPress={submitForm} />
      <TextButton label={t('reset.resend')} onPress={resendCode} />
    </FormProvider>
  );
}
