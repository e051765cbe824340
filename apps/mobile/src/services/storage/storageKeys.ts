/** A change to a key or to the shape of a value needs a new version and a migration from this one. */
const VERSION = 'v1';

export const ACCOUNT_KEY = `${VERSION}/account`;
export const PREFERENCES_KEY = `${VERSION}/preferences`;

/** Copies of the server's data. Sign-out erases everything under this prefix. */
export const USERS_PREFIX = `${VERSION}/users/`;

export function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}

/** Unsent writes. They outlive sign-out. */
export function getQueuePrefix(userId: string): string {
  return `${VERSION}/queues/${userId}/`;
}

/**
 * Rows are grouped into one value per first digit of their UUID. That keeps each value far below
 * Android's 2 MB limit, and a launch reads 16 values per collection instead of one per row.
 */
export const BUCKET_NAMES = [...'0123456789abcdef'];

export function getBucketName(id: string): string {
  return id.charAt(0);
}
