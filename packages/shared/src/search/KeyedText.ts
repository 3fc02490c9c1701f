import { WORD_SEPARATOR } from './kanaKey.ts';
import type { WordPattern } from './WordPattern.ts';

export type TextRange = { start: number; end: number };

/** Searches `toKey(text)`, and maps a match back to its range in `text`. */
export class KeyedText {
  private readonly key: string;

  constructor(
    private readonly text: string,
    private readonly toKey: (text: string) => string,
  ) {
    this.key = toKey(text);
  }

  findSubstring(substring: string): TextRange | undefined {
    const start = this.key.indexOf(substring);
    return start === -1
      ? undefined
      : this.toTextRange(start, start + substring.length);
  }

  findWordPrefix(pattern: WordPattern | null): TextRange | undefined {
    if (!pattern) return undefined;
    const prefix = new RegExp(`^${pattern.source}`);
    let start = 0;
    for (const word of this.text.split(WORD_SEPARATOR)) {
      const match = prefix.exec(this.key.slice(start));
      if (match) return this.toTextRange(start, start + match[0].length);
      start += this.toKey(word).length;
    }
    return undefined;
  }

  private toTextRange(keyStart: number, keyEnd: number): TextRange {
    const range = { start: 0, end: 0 };
    let offset = 0;
    for (const character of this.text) {
      offset += character.length;
      const keyOffset = this.toKey(this.text.slice(0, offset)).length;
      if (keyOffset > keyEnd) break;
      if (keyOffset <= keyStart) range.start = offset;
      if (!WORD_SEPARATOR.test(character)) range.end = offset;
    }
    return range;
  }
}
