/** Lengths of text fields, in code points. */
export const TEXT_LIMITS = {
  name: 60,
  kana: 60,
  phone: 20,
  memo: 2000,
  menu: 100,
  note: 1000,
} as const;

export const DURATION_MIN = {
  least: 15,
  most: 480,
  step: 15,
  usual: 90,
} as const;

export const MAX_PRICE_YEN = 1_000_000;

export const EARLIEST_BIRTH_YEAR = 1900;

export const PHOTO_LIMITS = {
  longEdgePx: 2048,
  jpegQuality: 0.8,
  uploadBytes: 10 * 1024 * 1024,
  uploadPixels: 25_000_000,
} as const;

export const PASSWORD_LIMITS = { leastCharacters: 8, mostBytes: 72 } as const;

export const CODE_LIMITS = {
  digits: 6,
  lifetimeMinutes: 10,
  tries: 5,
  secondsBetweenSends: 60,
  sendsADay: 10,
} as const;

export const MAX_JSON_BYTES = 64 * 1024;

export const SYNC_PAGE_SIZE = 1000;
