import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';

import { nativeAppleSignIn } from '../appleSignIn';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn(), AppleAuthenticationScope: { EMAIL: 1 } }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

test('Apple gets the hash of the nonce that the server gets', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
  const { nonce } = await nativeAppleSignIn.requestCredential();
  expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash('sha256').update(nonce).digest('hex'));
});

test('a cancellation gives no credential', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));
  expect(await nativeAppleSignIn.requestCredential()).toBeNull();
});

test('a credential without an identity token is an error', async () => {
  signInAsync.mockResolvedValue({ identityToken: null, authorizationCode: 'code' });
  await expect(nativeAppleSignIn.requestCredential()).rejects.toThrow('identityToken');
});
