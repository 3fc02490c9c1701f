import { hasKanji } from './characters.ts';

/** `reading` is the kana that the IME converted to `text`, or null if unknown. */
export type NameSegment = { text: string; reading: string | null };

/** Returns null if any segment's reading is unknown. */
export function getComposedReading(
  segments: readonly NameSegment[],
): string | null {
  if (segments.length === 0 || segments.some(({ reading }) => reading === null))
    return null;
  return segments.map(({ reading }) => reading).join('');
}

/** Diffs `name` against `segments`, and records the kana that an IME conversion replaced. */
export function applyNameChange(
  segments: readonly NameSegment[],
  name: string,
): NameSegment[] {
  let changedText = name;
  let start = 0;
  let end = segments.length;
  while (start < end && changedText.startsWith(segments[start].text)) {
    changedText = changedText.slice(segments[start].text.length);
    start++;
  }
  while (start < end && changedText.endsWith(segments[end - 1].text)) {
    end--;
    changedText = changedText.slice(0, -segments[end].text.length);
  }

  return [
    ...segments.slice(0, start),
    ...replaceSegments(segments.slice(start, end), changedText),
    ...segments.slice(end),
  ];
}

function replaceSegments(
  replaced: readonly NameSegment[],
  text: string,
): NameSegment[] {
  if (!hasKanji(text))
    return [...text].map((character) => ({
      text: character,
      reading: character,
    }));
  // After part of a converted word is deleted, the reading of the remainder is unknown.
  const replacedText = replaced.map((segment) => segment.text).join('');
  if (replacedText.includes(text)) return [{ text, reading: null }];
  // A romaji IME turns a trailing `n` into ん only on conversion.
  return [
    {
      text,
      reading: getComposedReading(replaced)?.replace(/[nｎ]$/, 'ん') ?? null,
    },
  ];
}
