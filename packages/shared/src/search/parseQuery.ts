import { KANJI } from './characters.ts';
import { removeHonorific } from './honorifics.ts';
import { removeSpaces, toSpacedKey } from './kanaKey.ts';
import { foldVariants } from './looseKey.ts';
import { parsePhoneQuery } from './phoneDigits.ts';
import { buildPhoneticPattern } from './phoneticPattern.ts';
import { buildTypingPattern } from './typingPattern.ts';
import { buildLiteral, type WordPattern } from './WordPattern.ts';

// The length of the longest reading in romaji. A longer query uses only the exact rule.
const MAX_LOOSE_QUERY_LENGTH = 240;

// A kanji boundary also ends a token, because an IME adds no space: 佐藤はな.
const TOKENS = new RegExp(`[${KANJI}]+|[^ ${KANJI}]+`, 'gu');

/** `text` matches anywhere in a loose name; `phoneticPattern` matches a word of a loose reading. */
export type Term = { text: string; phoneticPattern: WordPattern };

export type ParsedQuery = {
  key: string;
  lowerCaseText: string;
  exactPattern: WordPattern | null;
  typingPattern: WordPattern | null;
  /** A client is `similar` if every term of any one tokenization matches. */
  tokenizations: Term[][];
  phoneDigits: string[];
};

function toTerm(text: string): Term {
  return { text, phoneticPattern: buildPhoneticPattern(text) };
}

function listTokenizations(looseQuery: string): Term[][] {
  const tokens = looseQuery.match(TOKENS) ?? [];
  if (tokens.length === 0) return [];
  const concatenated = [toTerm(tokens.join(''))];
  return tokens.length === 1
    ? [concatenated]
    : [concatenated, tokens.map(toTerm)];
}

export function parseQuery(query: string): ParsedQuery {
  const spacedKey = toSpacedKey(query);
  const key = removeSpaces(spacedKey);
  const lowerCaseText = query.toLowerCase();
  if (key.length > MAX_LOOSE_QUERY_LENGTH) {
    return {
      key,
      lowerCaseText,
      exactPattern: null,
      typingPattern: null,
      tokenizations: [],
      phoneDigits: [],
    };
  }

  const looseQuery = foldVariants(spacedKey).replace(/ +/g, ' ').trim();
  return {
    key,
    lowerCaseText,
    exactPattern: buildLiteral(key),
    typingPattern: buildTypingPattern(key),
    tokenizations: [
      ...new Set([looseQuery, removeHonorific(looseQuery)]),
    ].flatMap(listTokenizations),
    phoneDigits: parsePhoneQuery(looseQuery),
  };
}
