import type { ErrorCode, ErrorResponse } from '@genba/api-types';
import { isAxiosError } from 'axios';

/** `network` covers every request without a response: offline, timeout or cancellation. */
export type ApiErrorCode = ErrorCode | 'network';

/** A failed request. It holds no request or response body, so it is safe in a crash report. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
    /** The names of the request fields that the server refused. */
    readonly fields: string[] = [],
  ) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
  }
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error) || !error.response) return new ApiError('network');
  const { data, status } = error.response;
  // A proxy's error page has no `code`.
  return new ApiError(
    data?.code ?? 'internal_error',
    status,
    data?.fields?.map(({ field }) => field),
  );
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
