// Letters that have no Unicode decomposition into a base letter and an accent.
const ASCII_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  þ: 'th',
};
const UNDECOMPOSABLE_LETTERS = new RegExp(
  `[${Object.keys(ASCII_FORMS).join('')}]`,
  'g',
);
const ACCENTED_LETTERS = /[\u00c0-\u024f\u1e00-\u1eff]+/g;

/** Lower-cases `text` and removes its accents. */
export function toPlainLatin(text: string): string {
  return text
    .replace(ACCENTED_LETTERS, (letters) => letters.normalize('NFD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNDECOMPOSABLE_LETTERS, (letter) => ASCII_FORMS[letter]);
}
