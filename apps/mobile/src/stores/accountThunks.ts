import type { AuthResponse } from '@genba/api-types';

import { countQueuedChanges, type LearnerData } from '../domain/learnerData';
import { readCatalogue } from '../services/storage/catalogueStorage';
import { type Account, accountSchema, DEFAULT_PREFERENCES, preferencesSchema } from '../services/storage/deviceSchemas';
import { readValues, removeByPrefix, writeValues } from '../services/storage/keyValueStorage';
import { readLearnerData } from '../services/storage/learnerStorage';
import { ACCOUNT_KEY, getQueuePrefix, PREFERENCES_KEY, USERS_PREFIX } from '../services/storage/storageKeys';
import { selectAccount, signedIn, signedOut, type SignOutReason, storageReadFailed } from './accountSlice';
import { preferencesChanged } from './preferencesSlice';
import type { AppThunk } from './store';
import { requestSync } from './syncThunks';

/** Loads the preferences and the signed-in learner, if any, from the device. It uses no network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, tokenStorage, persistence, crashReporter }) => {
    try {
      const [values, token] = await Promise.all([
        readValues(storage, [PREFERENCES_KEY, ACCOUNT_KEY]),
        tokenStorage.readToken(),
      ]);
      dispatch(preferencesChanged(values.parseValue(PREFERENCES_KEY, preferencesSchema) ?? DEFAULT_PREFERENCES));
      persistence.trackPreferences(getState().preferences);
      const account = values.parseValue(ACCOUNT_KEY, accountSchema);
      values.errors.forEach((error) => crashReporter.recordError(error));

      if (account && token) {
        await dispatch(openAccount(account, token));
      } else {
        // The iOS keychain outlives a reinstall, which leaves a token without an account.
        await dispatch(eraseSession());
        dispatch(signedOut(null));
      }
    } catch (error) {
      crashReporter.recordError(error);
      dispatch(storageReadFailed());
    }
  };
}

/** Stores a new session and opens its account. A new account has nothing to pull. */
export function startSession({ token, user }: AuthResponse, { isNewAccount = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, tokenStorage }) => {
    const { id, email, createdAt: _createdAt, premiumUntil, ...syncedSettings } = user;
    const account = { id, email };
    await removeByPrefix(storage, [USERS_PREFIX]);
    await tokenStorage.writeToken(token);
    await writeValues(storage, [[ACCOUNT_KEY, account]]);
    await dispatch(openAccount(account, token, { syncedSettings, premiumUntil, hasCompletedFirstPull: isNewAccount }));
  };
}

/** Tries to sync first. Writes that are still unsent upload at this learner's next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (getState().device.isOnline && countQueuedChanges(getState().learner) > 0) await dispatch(requestSync());
    // The device discards the token either way, and an unused session expires on the server.
    api.logOut().catch(() => {});
    await dispatch(closeAccount('requested'));
  };
}

/** Rejects with an `ApiError` and erases nothing when the server does not confirm the deletion. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.deleteAccount();
    await dispatch(closeAccount('accountDeleted'));
  };
}

function openAccount(account: Account, token: string, overrides: Partial<LearnerData> = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, storage, persistence, crashReporter }) => {
    const [learner, content] = await Promise.all([
      readLearnerData(storage, account.id),
      readCatalogue(storage, account.id),
    ]);
    [...learner.errors, ...content.errors].forEach((error) => crashReporter.recordError(error));

    api.setSession({
      token,
      onUnauthorized: (error) =>
        void dispatch(closeAccount(error.code === 'account_deleted' ? 'accountDeleted' : 'sessionExpired')),
    });
    persistence.trackAccount(account.id, learner.data, content.catalogue);
    dispatch(signedIn({ account, learner: { ...learner.data, ...overrides }, catalogue: content.catalogue }));
  };
}

function closeAccount(reason: SignOutReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage, persistence, syncScheduler, crashReporter }) => {
    const account = selectAccount(getState());
    if (!account) return;
    const lastWrite = persistence.writeState(getState());
    persistence.untrackAccount();
    api.setSession(null);
    syncScheduler.cancelRetry();
    dispatch(signedOut(reason));
    try {
      await lastWrite;
      if (reason === 'accountDeleted') await removeByPrefix(storage, [getQueuePrefix(account.id)]);
      await dispatch(eraseSession());
    } catch (error) {
      crashReporter.recordError(error);
    }
  };
}

function eraseSession(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { storage, tokenStorage, audioCache }) => {
    await tokenStorage.deleteToken();
    await removeByPrefix(storage, [ACCOUNT_KEY, USERS_PREFIX]);
    audioCache.clearClips();
  };
}
