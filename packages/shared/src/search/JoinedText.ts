import { SEPARATOR } from './convertBatch.ts';

type OffsetTables = {
  /** The start offset of each text, followed by an end sentinel. */
  startOffsets: Int32Array;
  indexByOffset: Int32Array;
};

function buildOffsetTables(
  texts: readonly string[],
  joinedLength: number,
): OffsetTables {
  const startOffsets = new Int32Array(texts.length + 1);
  const indexByOffset = new Int32Array(joinedLength);
  let start = SEPARATOR.length;
  for (let index = 0; index < texts.length; index++) {
    const nextStart = start + texts[index].length + 1;
    startOffsets[index] = start;
    indexByOffset.fill(index, start, nextStart);
    start = nextStart;
  }
  startOffsets[texts.length] = start;
  return { startOffsets, indexByOffset };
}

/** Concatenates texts, so that a search is a few native calls instead of a loop over every text. */
export class JoinedText {
  private readonly joined: string;
  private offsetTables?: OffsetTables;

  constructor(readonly texts: readonly string[]) {
    this.joined = SEPARATOR + texts.join(SEPARATOR);
  }

  /** Calls `onMatch` for every occurrence of `substring`, which must not be empty. */
  forEachOccurrence(
    substring: string,
    onMatch: (index: number, offset: number) => void,
  ): void {
    const { joined } = this;
    let offset = joined.indexOf(substring, SEPARATOR.length);
    if (offset === -1) return;

    const { startOffsets, indexByOffset } = this.getOffsetTables();
    const { length } = substring;
    while (offset !== -1) {
      const index = indexByOffset[offset];
      const isWithinText = offset + length < startOffsets[index + 1];
      if (isWithinText) onMatch(index, offset - startOffsets[index]);
      offset = joined.indexOf(substring, offset + 1);
    }
  }

  /** `prefix` must come from `compilePrefix`. */
  forEachPrefixMatch(prefix: RegExp, onMatch: (index: number) => void): void {
    const { joined } = this;
    while (prefix.test(joined))
      onMatch(this.getOffsetTables().indexByOffset[prefix.lastIndex - 1]);
  }

  /** Returns null if `source` could match across two texts. */
  static compilePrefix(source: string): RegExp | null {
    return source.includes(SEPARATOR)
      ? null
      : new RegExp(SEPARATOR + source, 'g');
  }

  /** Built on the first match, which many instances never have. */
  private getOffsetTables(): OffsetTables {
    return (this.offsetTables ??= buildOffsetTables(
      this.texts,
      this.joined.length,
    ));
  }
}
