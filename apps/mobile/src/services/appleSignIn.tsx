import type { AppleSignInRequest } from '@genba/api-types';
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';

import { radii, sizes } from '../theme';

export interface AppleButtonProps {
  isDark: boolean;
  onPress: () => void;
}

export interface AppleSignIn {
  checkAvailability(): Promise<boolean>;
  /** Resolves to null when the learner cancels. */
  requestCredential(): Promise<AppleSignInRequest | null>;
  /** Apple's guidelines require its own button. */
  Button: ComponentType<AppleButtonProps>;
}

async function requestCredential(): Promise<AppleSignInRequest | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      // The module forwards the nonce unhashed. The server hashes the raw one and compares.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

function NativeAppleButton({ isDark, onPress }: AppleButtonProps) {
  const { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } =
    AppleAuthentication;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.control}
      style={{ height: sizes.control }}
      onPress={onPress}
    />
  );
}

export const nativeAppleSignIn: AppleSignIn = {
  checkAvailability: AppleAuthentication.isAvailableAsync,
  requestCredential,
  Button: NativeAppleButton,
};
