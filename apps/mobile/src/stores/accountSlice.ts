import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LearnerData } from '../domain/learnerData';
import type { Catalogue } from '../services/storage/catalogueStorage';
import type { Account } from '../services/storage/deviceSchemas';

export type SignOutReason = 'requested' | 'sessionExpired' | 'accountDeleted';

export type AccountState =
  | { status: 'loading' | 'storageFailed' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; account: Account };

export const accountSlice = createSlice({
  name: 'account',
  initialState: { status: 'loading' } as AccountState,
  reducers: {
    storageReadFailed: () => ({ status: 'storageFailed' as const }),
    signedIn: (_state, action: PayloadAction<{ account: Account; learner: LearnerData; catalogue: Catalogue }>) => ({
      status: 'signedIn' as const,
      account: action.payload.account,
    }),
    signedOut: (_state, action: PayloadAction<SignOutReason | null>) => ({
      status: 'signedOut' as const,
      reason: action.payload,
    }),
  },
  selectors: {
    selectAccount: (state) => (state.status === 'signedIn' ? state.account : null),
  },
});

export const { storageReadFailed, signedIn, signedOut } = accountSlice.actions;
export const { selectAccount } = accountSlice.selectors;
