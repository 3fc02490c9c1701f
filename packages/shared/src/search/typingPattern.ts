import { getLaterKanaForms } from './kanaChart.ts';
import { keepShortestPrefixes, parseRomaji } from './romaji.ts';
import {
  buildAlternation,
  buildLiteral,
  buildSequence,
  type WordPattern,
} from './WordPattern.ts';

const PENDING_CONSONANTS = /[b-df-hj-np-tv-z]+$/i;

/** Matches the keys that `queryKey` can still become on a flick or romaji keyboard. */
export function buildTypingPattern(queryKey: string): WordPattern | null {
  const consonants = PENDING_CONSONANTS.exec(queryKey)?.[0].toLowerCase();
  const committed = queryKey.slice(0, -(consonants?.length ?? 1));
  const completions = consonants
    ? keepShortestPrefixes(parseRomaji(consonants, true)).filter(
        (kana) => !kana.startsWith('ー'),
      )
    : [...getLaterKanaForms(queryKey.slice(-1))];

  if (completions.length === 0) return null;
  return buildSequence([
    buildLiteral(committed),
    buildAlternation(completions.map(buildLiteral)),
  ]);
}
