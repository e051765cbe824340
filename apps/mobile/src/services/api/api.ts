import type {
  AppleSignInRequest,
  AuthResponse,
  ContentResponse,
  DictionaryResponse,
  EntitlementResponse,
  IndustriesResponse,
  LoginRequest,
  PasswordResetConfirmRequest,
  PasswordResetRequest,
  SignupRequest,
  SyncRequest,
  SyncResponse,
  VerifyReceiptRequest,
} from '@genba/api-types';
import { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig, create as createHttpClient } from 'axios';

import { type ApiError, toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;

interface ApiSession {
  token: string;
  /** Called when the server answers 401 to this session's token. */
  onUnauthorized: (error: ApiError) => void;
}

export type Api = ReturnType<typeof createApi>;

/** Every method rejects with an `ApiError`. `adapter` replaces the HTTP transport. */
export function createApi(baseUrl: string, adapter?: AxiosAdapter) {
  const origin = baseUrl.replace(/\/$/, '');
  let client: AxiosInstance | undefined;
  let currentSession: ApiSession | null = null;

  async function sendRequest<Response>(config: AxiosRequestConfig): Promise<Response> {
    // Created on first use, so that a launch does not evaluate axios.
    client ??= createHttpClient({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
    const session = currentSession;
    try {
      const headers = session ? { Authorization: `Bearer ${session.token}` } : {};
      return (await client.request<Response>({ ...config, headers })).data;
    } catch (cause) {
      const error = toApiError(cause);
      const isSessionInvalid = error.code === 'unauthorized' || error.code === 'account_deleted';
      if (isSessionInvalid && session === currentSession) session?.onUnauthorized(error);
      throw error;
    }
  }

  function sendPost<Response = void>(url: string, data?: object): Promise<Response> {
    return sendRequest<Response>({ method: 'POST', url, data });
  }

  return {
    setSession(session: ApiSession | null): void {
      currentSession = session;
    },
    getToken: (): string | null => currentSession?.token ?? null,
    /** Returns the absolute URL of a server-relative `path`, such as an audio URL. */
    resolveUrl: (path: string): string => `${origin}${path}`,

    signUp: (request: SignupRequest) => sendPost<AuthResponse>('/auth/signup', request),
    logIn: (request: LoginRequest) => sendPost<AuthResponse>('/auth/login', request),
    logInWithApple: (request: AppleSignInRequest) => sendPost<AuthResponse>('/auth/apple', request),
    logOut: () => sendPost('/auth/logout'),
    requestPasswordReset: (request: PasswordResetRequest) => sendPost('/auth/password-reset/request', request),
    confirmPasswordReset: (request: PasswordResetConfirmRequest) =>
      sendPost<AuthResponse>('/auth/password-reset/confirm', request),
    deleteAccount: () => sendRequest<void>({ method: 'DELETE', url: '/account' }),

    syncLearnerData: (request: SyncRequest) => sendPost<SyncResponse>('/sync', request),
    verifyReceipt: (request: VerifyReceiptRequest) => sendPost<EntitlementResponse>('/entitlements/verify', request),

    getIndustries: (signal?: AbortSignal) => sendRequest<IndustriesResponse>({ url: '/industries', signal }),
    getContent: (params: { industryId: string; since?: string }, signal?: AbortSignal) =>
      sendRequest<ContentResponse>({ url: '/content', params, signal }),
    lookUpWord: (word: string, params: { articleId?: string }, signal?: AbortSignal) =>
      sendRequest<DictionaryResponse>({ url: `/dictionary/${encodeURIComponent(word)}`, params, signal }),
  };
}
