import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { startSession } from '../../stores/accountThunks';
import { useActiveColorScheme } from '../../theme';
import { Button, Notice } from '../ui';

/** Renders nothing on a device without Sign in with Apple. */
export function AppleSignInButton() {
  const { t } = useTranslation('auth');
  const { api, appleSignIn } = useServices();
  const dispatch = useAppDispatch();
  const isDark = useActiveColorScheme() === 'dark';
  const [status, setStatus] = useState<'unavailable' | 'idle' | 'pending' | 'failed'>('unavailable');

  useEffect(() => {
    void appleSignIn.checkAvailability().then((isAvailable) => isAvailable && setStatus('idle'));
  }, [appleSignIn]);

  async function signInWithApple(): Promise<void> {
    setStatus('pending');
    try {
      const credential = await appleSignIn.requestCredential();
      if (credential) await dispatch(startSession(await api.logInWithApple(credential)));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  if (status === 'unavailable') return null;
  if (status === 'pending')
    return <Button variant="secondary" label={t('signIn')} isLoading onPress={signInWithApple} />;
  return (
    <>
      <appleSignIn.Button isDark={isDark} onPress={signInWithApple} />
      {status === 'failed' && <Notice isError icon={CircleAlert} message={t('errors.appleFailed')} />}
    </>
  );
}
