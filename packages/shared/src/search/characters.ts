// Character class bodies. Explicit ranges, because `\p{…}` is slow on Hermes.

export const DASHES =
  '\\-\u2010-\u2015\u2043\u2212\u2500\u2501\ufe58\ufe63\uff0d\uff70ー';

/** Requires the `u` flag. */
export const KANJI = '々〆\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}';

/** Zero-width characters, direction marks, variation selectors and emoji tags. */
export const INVISIBLES =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff]|[\ufe00-\ufe0f]|\u034f|[\u{e0000}-\u{e01ef}]/gu;

const KANJI_PATTERN = new RegExp(`[${KANJI}]`, 'u');

export function hasKanji(text: string): boolean {
  return KANJI_PATTERN.test(text);
}

export function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|-]/g, '\\$&');
}
