import { useLanguage } from '@genba/mobile/hooks/useLanguage';
import type { AppleButtonProps, AppleSignIn } from '@genba/mobile/services/appleSignIn';
import { radii, sizes } from '@genba/mobile/theme';
import { Text, Touchable } from '@genba/mobile/ui';
import { randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';

function FakeAppleButton({ isDark, onPress }: AppleButtonProps) {
  const label = useLanguage() === 'ja' ? 'Appleでサインイン' : 'Sign in with Apple';
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: isDark ? 'white' : 'black' }]}>
      <Text variant="subheading" isCentered style={{ color: isDark ? 'black' : 'white' }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Signs in as one fixed Apple user, whose token only the dev server accepts. */
export const fakeAppleSignIn: AppleSignIn = {
  checkAvailability: async () => true,
  requestCredential: async () => ({ identityToken: 'dev:apple-user', authorizationCode: 'dev', nonce: randomUUID() }),
  Button: FakeAppleButton,
};

const styles = StyleSheet.create({
  button: { minHeight: sizes.control, justifyContent: 'center', borderRadius: radii.control },
});
