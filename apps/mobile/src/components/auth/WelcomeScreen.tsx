import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../core/navigation/routes';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { startSession } from '../../stores/accountThunks';
import { spacing } from '../../theme';
import { Button, Notice, Screen, SegmentedControl, Text, TextButton, useBottomPadding } from '../ui';
import { AppleSignInButton } from './AppleSignInButton';
import { EmailField, PasswordField, RequestErrorNotice } from './AuthFields';
import { signInSchema, signUpSchema } from './authSchemas';
import { LegalLinks } from './LegalLinks';
import { useAuthForm } from './useAuthForm';
import { WelcomeHero } from './WelcomeHero';

const MODES = ['signIn', 'signUp'] as const;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomPadding();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const signOutReason = useAppSelector(({ account }) => (account.status === 'signedOut' ? account.reason : null));
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const isNewAccount = mode === 'signUp';

  const { form, isSubmitting, requestError, submitForm } = useAuthForm(
    isNewAccount ? signUpSchema : signInSchema,
    { email: '', password: '' },
    async (credentials) => {
      const response = await (isNewAccount ? api.signUp(credentials) : api.logIn(credentials));
      await dispatch(startSession(response, { isNewAccount }));
    },
  );

  return (
    <Screen hasTopInset={false}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <WelcomeHero isCompact={isKeyboardVisible} />
        <View style={styles.form}>
          {signOutReason && signOutReason !== 'requested' && (
            <Notice icon={Info} message={t(`signedOut.${signOutReason}`)} />
          )}
          <SegmentedControl
            label={t('mode')}
            options={MODES.map((value) => ({ value, label: t(value) }))}
            value={mode}
            onChange={(value) => {
              setMode(value);
              form.clearErrors();
            }}
          />
          <FormProvider {...form}>
            <EmailField
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField isNew={isNewAccount} onSubmitEditing={submitForm} />
          </FormProvider>
          <RequestErrorNotice error={requestError} />
          <Button label={t(isNewAccount ? 'createAccount' : 'signIn')} isLoading={isSubmitting} onPress={submitForm} />
          {!isNewAccount && (
            <TextButton
              variant="captionStrong"
              label={t('forgotPassword')}
              style={styles.forgotPassword}
              onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
            />
          )}
          <AppleSignInButton />
        </View>
        {isNewAccount && (
          <Text variant="footnote" color="textMuted" isCentered style={styles.consent}>
            {t('consent')}
          </Text>
        )}
        <LegalLinks pages={['terms', 'privacy']} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.md },
  forgotPassword: { marginVertical: -spacing.sm },
  consent: { paddingHorizontal: spacing.gutter },
});
