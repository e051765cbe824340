import { getErrorCode } from '../services/api/apiError';

/** Returns the message key for an error that the calling screen has no more specific text for. */
export function getErrorMessageKey(error: unknown) {
  const code = getErrorCode(error);
  if (code === 'network') return 'common:errors.network';
  return code === 'rate_limited' ? 'common:errors.rateLimited' : 'common:errors.unexpected';
}
