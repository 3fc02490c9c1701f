import { toFullWidth, toKanaKey } from './kanaKey.ts';
import { KeyedText, type TextRange } from './KeyedText.ts';
import { toLooseKey } from './looseKey.ts';
import { parseQuery, type ParsedQuery } from './parseQuery.ts';
import type { Searchable } from './SearchIndex.ts';

export type TextRun = { text: string; matched: boolean };
export type Highlights = { name: TextRun[]; reading: TextRun[] };

type MatchRanges = { name?: TextRange; reading?: TextRange };

function toRuns(
  text: string,
  ranges: readonly (TextRange | undefined)[],
): TextRun[] {
  const runs: TextRun[] = [];
  for (let offset = 0; offset < text.length; offset++) {
    const matched = ranges.some(
      (range) => range && offset >= range.start && offset < range.end,
    );
    const lastRun = runs[runs.length - 1];
    if (lastRun?.matched === matched) lastRun.text += text[offset];
    else runs.push({ text: text[offset], matched });
  }
  return runs;
}

function findMatchRanges(
  query: ParsedQuery,
  name: string,
  reading: string,
): MatchRanges[] {
  if (query.key === '') return [];
  const readingKey = new KeyedText(reading, toKanaKey);
  const direct = {
    name: new KeyedText(name, (text) => text.toLowerCase()).findSubstring(
      query.lowerCaseText,
    ),
    reading:
      readingKey.findWordPrefix(query.exactPattern) ??
      readingKey.findSubstring(query.key) ??
      readingKey.findWordPrefix(query.typingPattern),
  };
  if (direct.name ?? direct.reading) return [direct];

  const looseName = new KeyedText(name, toLooseKey);
  const looseReading = new KeyedText(reading, toLooseKey);
  for (const terms of query.tokenizations) {
    const ranges = terms.map(({ text, phoneticPattern }) => ({
      name: looseName.findSubstring(text),
      reading:
        looseReading.findWordPrefix(phoneticPattern) ??
        looseReading.findSubstring(text),
    }));
    if (ranges.every((range) => range.name ?? range.reading)) return ranges;
  }
  return [];
}

/** Splits a name and its full-width reading into matched and unmatched runs. Call it for visible rows only. */
export function createHighlighter(
  text: string,
): (client: Pick<Searchable, 'name' | 'kana'>) => Highlights {
  const query = parseQuery(text);

  return ({ name, kana }) => {
    const reading = toFullWidth(kana);
    const ranges = findMatchRanges(query, name, reading);
    return {
      name: toRuns(
        name,
        ranges.map((range) => range.name),
      ),
      reading: toRuns(
        reading,
        ranges.map((range) => range.reading),
      ),
    };
  };
}
