const HIRAGANA = /[\u3041-\u3096]/g;
const SEPARATORS = /[\s・]/g;

/** A reading as it is searched and sorted: full-width katakana, unspaced. */
export function toKanaKey(text: string): string {
  return text
    .normalize('NFKC')
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60))
    .replace(SEPARATORS, '');
}
