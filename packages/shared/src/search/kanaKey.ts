const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

export const WORD_SEPARATOR = /[\s・]/;

/** The display form of a reading: the entered script, never half-width. */
export function toFullWidth(text: string): string {
  return text.normalize('NFKC');
}

/** Like `toKanaKey`, but replaces each word separator with a space. */
export function toSpacedKey(text: string): string {
  return toFullWidth(text)
    .replace(HIRAGANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET),
    )
    .replace(/[^\S ]/g, ' ')
    .replace(/・/g, ' ');
}

export function removeSpaces(spacedKey: string): string {
  return spacedKey.replace(/ /g, '');
}

/** The search and sort key of a reading: full-width katakana without spaces or ・. */
export function toKanaKey(text: string): string {
  return removeSpaces(toSpacedKey(text));
}
