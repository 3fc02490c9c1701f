import type {
  ClientMatch,
  MatchKind,
  Searchable,
  Section,
  SectionStart,
} from '@tsuyanote/shared';

export type Heading = { heading: Section | 'similar' | 'phone' };
export type ListItem = Heading | ClientMatch<Searchable>;

export function isHeading(item: ListItem): item is Heading {
  return 'heading' in item;
}

export function groupBySection(
  matches: readonly ClientMatch<Searchable>[],
  sections: readonly SectionStart[],
): ListItem[] {
  return sections.flatMap(({ section, start }, index): ListItem[] => [
    { heading: section },
    ...matches.slice(start, sections[index + 1]?.start),
  ]);
}

export function groupByKind(
  matches: readonly ClientMatch<Searchable>[],
): ListItem[] {
  return matches.flatMap((match, index): ListItem[] => {
    const kind: MatchKind = match.kind;
    const startsGroup =
      (kind === 'similar' || kind === 'phone') &&
      matches[index - 1]?.kind !== kind;
    return startsGroup ? [{ heading: kind }, match] : [match];
  });
}
