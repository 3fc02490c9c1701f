export const ACCOUNT_KEY = 'device/account';
export const LOCALE_KEY = 'device/locale';

export type UserKeys = Record<
  | 'all'
  | 'replica'
  | 'chunks'
  | 'progress'
  | 'outbox'
  | 'clock'
  | 'deletion'
  | 'picking',
  string
>;

/** Values that end in a slash are key prefixes. */
export function getUserKeys(userId: string): UserKeys {
  const all = `user/${userId}/`;
  return {
    all,
    replica: `${all}replica/`,
    chunks: `${all}replica/rows/`,
    progress: `${all}replica/progress`,
    outbox: `${all}outbox/`,
    clock: `${all}clock`,
    picking: `${all}picking`,
    deletion: `${all}deletion`,
  };
}

/** Returns the user id of an outbox key, or undefined for any other key. */
export function parseOutboxOwner(key: string): string | undefined {
  return /^user\/([^/]+)\/outbox\//.exec(key)?.[1];
}
