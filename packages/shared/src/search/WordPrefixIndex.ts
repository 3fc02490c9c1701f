import { convertBatch, SEPARATOR } from './convertBatch.ts';
import { JoinedText } from './JoinedText.ts';
import { removeSpaces } from './kanaKey.ts';
import type { WordPattern } from './WordPattern.ts';

/** Parallel arrays. A suffix runs from the start of a word to the end of its reading. */
type Bucket<Suffixes> = {
  suffixes: Suffixes;
  readingIndexes: number[];
  wordIndexes: number[];
};

function groupByInitial(
  spacedReadings: readonly string[],
): Map<number, Bucket<string[]>> {
  const buckets = new Map<number, Bucket<string[]>>();
  for (
    let readingIndex = 0;
    readingIndex < spacedReadings.length;
    readingIndex++
  ) {
    const reading = spacedReadings[readingIndex];
    if (reading === '') continue;
    let start = 0;
    let wordIndex = 0;
    do {
      const initial = reading.charCodeAt(start);
      let bucket = buckets.get(initial);
      if (!bucket) {
        bucket = { suffixes: [], readingIndexes: [], wordIndexes: [] };
        buckets.set(initial, bucket);
      }
      bucket.suffixes.push(reading.slice(start));
      bucket.readingIndexes.push(readingIndex);
      bucket.wordIndexes.push(wordIndex++);
      start = reading.indexOf(' ', start) + 1;
    } while (start > 0);
  }
  return buckets;
}

/** Groups words by first character, so that a pattern scans only the buckets it can match. */
export class WordPrefixIndex {
  private readonly buckets = new Map<string, Bucket<JoinedText>>();

  constructor(spacedReadings: readonly string[]) {
    for (const [initial, bucket] of groupByInitial(spacedReadings)) {
      const suffixes = new JoinedText(
        convertBatch(bucket.suffixes, removeSpaces),
      );
      this.buckets.set(String.fromCharCode(initial), { ...bucket, suffixes });
    }
  }

  forEachMatch(
    pattern: WordPattern | null,
    onMatch: (readingIndex: number, wordIndex: number) => void,
  ): void {
    const prefix = pattern && JoinedText.compilePrefix(pattern.source);
    if (!prefix) return;
    for (const initial of new Set(pattern.initials.split(''))) {
      const bucket = this.buckets.get(initial);
      if (!bucket) continue;
      const { suffixes, readingIndexes, wordIndexes } = bucket;
      const matchesWholeBucket = (SEPARATOR + initial).search(prefix) === 0;
      if (matchesWholeBucket) {
        for (let index = 0; index < readingIndexes.length; index++) {
          onMatch(readingIndexes[index], wordIndexes[index]);
        }
      } else {
        suffixes.forEachPrefixMatch(prefix, (index) =>
          onMatch(readingIndexes[index], wordIndexes[index]),
        );
      }
    }
  }
}
