const HALF_WIDTH_FORMS = new Map(
  Array.from({ length: 0xff9f - 0xff65 + 1 }, (_, index) =>
    String.fromCharCode(0xff65 + index),
  ).map((half) => [half.normalize('NFKC'), half]),
);

export function toHiragana(katakana: string): string {
  return katakana.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - 0x60),
  );
}

export function toHalfWidth(katakana: string): string {
  return [...katakana.normalize('NFD')]
    .map((kana) => HALF_WIDTH_FORMS.get(kana) ?? kana)
    .join('');
}

/** Convert katakana to katakana, hiragana and half-width. */
export const SCRIPT_CONVERTERS: ((katakana: string) => string)[] = [
  (katakana: string): string => katakana,
  toHiragana,
  toHalfWidth,
];
