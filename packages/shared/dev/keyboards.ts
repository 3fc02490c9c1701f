// Simulates the text that a Japanese keyboard shows after each key press.
// Independent of src/search, so that tests can use it as an oracle.

const FLICK_CYCLES =
  `あぁ いぃ うぅゔ えぇ おぉ かが きぎ くぐ けげ こご さざ しじ すず せぜ そぞ ただ ちぢ
  つっづ てで とど はばぱ ひびぴ ふぶぷ へべぺ ほぼぽ やゃ ゆゅ よょ わゎ`.split(
    /\s+/,
  );

const ROMAJI_ROWS =
  `:あいうえお k:かきくけこ g:がぎぐげご s:さしすせそ z:ざじずぜぞ t:たちつてと d:だぢづでど
  n:なにぬねの h:はひふへほ b:ばびぶべぼ p:ぱぴぷぺぽ m:まみむめも y:や.ゆ.よ r:らりるれろ w:わ...を v:..ゔ..
  x:ぁぃぅぇぉ xy:ゃ.ゅ.ょ xt:..っ..`.split(/\s+/);

const HEPBURN_SPELLINGS: Record<string, string> = {
  si: 'shi',
  ti: 'chi',
  tu: 'tsu',
  hu: 'fu',
  zi: 'ji',
  sy: 'sh',
  ty: 'ch',
  zy: 'j',
};

export type RomajiSystem = 'hepburn' | 'kunrei';

export function simulateFlickInput(hiragana: string): string[] {
  return [...hiragana].flatMap((kana, index) => {
    const cycle = FLICK_CYCLES.find((forms) => forms.includes(kana)) ?? kana;
    return [...cycle.slice(0, cycle.indexOf(kana) + 1)].map(
      (form) => hiragana.slice(0, index) + form,
    );
  });
}

function toKunrei(syllable: string): string {
  if (syllable === 'ん') return 'nn';
  if (syllable.length === 1) {
    const row = ROMAJI_ROWS.find((cells) => cells.includes(syllable));
    if (!row) return '-';
    const [consonant, cells] = row.split(':');
    return consonant + 'aiueo'[cells.indexOf(syllable)];
  }
  const rest = toKunrei(syllable.slice(1));
  return syllable[0] === 'っ'
    ? rest[0] + rest
    : toKunrei(syllable[0])[0] + rest.slice(1);
}

function toRomaji(syllable: string, system: RomajiSystem): string {
  const kunrei = toKunrei(syllable);
  return system === 'kunrei'
    ? kunrei
    : kunrei.replace(
        /[stz][iy]|[th]u/,
        (letters) => HEPBURN_SPELLINGS[letters],
      );
}

function splitSyllables(hiragana: string): string[] {
  return (
    hiragana.match(
      /(っ(?=[かきくけこさしすせそたちつてとぱぴぷぺぽ]))?([きぎしじちにひびぴみり][ゃゅょ]|ゔ[ぁぃぇぉ]|.)/g,
    ) ?? []
  );
}

export function simulateRomajiInput(
  hiragana: string,
  system: RomajiSystem,
): string[] {
  const states: string[] = [];
  let committed = '';
  for (const syllable of splitSyllables(hiragana)) {
    const letters = toRomaji(syllable, system);
    for (let length = 1; length < letters.length; length++)
      states.push(committed + letters.slice(0, length));
    committed += syllable;
    states.push(committed);
  }
  return states;
}

/** Spells `hiragana` as it is typed on a Latin keyboard, with no IME. */
export function romanizeReading(
  hiragana: string,
  system: RomajiSystem,
): string {
  return splitSyllables(hiragana)
    .map((syllable) => (syllable === 'ん' ? 'n' : toRomaji(syllable, system)))
    .join('');
}
