// A row lists consonant spellings, then the kana for a, i, u, e and o. `.` marks an empty cell.
// Rows overlap where Hepburn, Kunrei, passport and IME spellings differ.
const SYLLABLE_ROWS = `
  -: ア イ ウ エ オ | k: カ キ ク ケ コ | g: ガ ギ グ ゲ ゴ | c: カ シ ク セ コ
  s: サ シ ス セ ソ | z: ザ ジ ズ ゼ ゾ | t: タ チ ツ テ ト | d: ダ ヂ ヅ デ ド
  n: ナ ニ ヌ ネ ノ | h: ハ ヒ フ ヘ ホ | b: バ ビ ブ ベ ボ | p: パ ピ プ ペ ポ
  m: マ ミ ム メ モ | y: ヤ . ユ イェ ヨ | r,l: ラ リ ル レ ロ | w: ワ ウィ . ウェ ヲ
  sh: シャ シ シュ シェ ショ | j: ジャ ジ ジュ ジェ ジョ | ch: チャ チ チュ チェ チョ
  ts: ツァ ツィ ツ ツェ ツォ | f: ファ フィ フ フェ フォ | v: ヴァ ヴィ ヴ ヴェ ヴォ
  t: . ティ トゥ . . | d: . ディ ドゥ . . | dz: . . ヅ . . | y: . . . ヱ .
  w,wy: . ヰ . ヱ . | w,wh: ウァ ウィ . ウェ ウォ | q: クァ クィ ク クェ クォ
  x,l: ァ ィ ゥ ェ ォ | xy,ly: ャ ィ ュ ェ ョ | xt,lt,xts,lts: . . ッ . .
  xw,lw: ヮ . . . . | xk,lk: ヵ . . ヶ .`;

// Consonant spellings that produce a fixed kana followed by one of the key's small kana.
// prettier-ignore
const DIGRAPHS: Record<string, Record<string, string>> = {
  ャィュェョ: {
    ky: 'キ', gy: 'ギ', sy: 'シ', zy: 'ジ', jy: 'ジ', ty: 'チ', cy: 'チ', dy: 'ヂ', ny: 'ニ',
    hy: 'ヒ', by: 'ビ', py: 'ピ', my: 'ミ', ry: 'リ', fy: 'フ', vy: 'ヴ', th: 'テ', dh: 'デ',
  },
  ァィゥェォ: { kw: 'ク', gw: 'グ', sw: 'ス', tw: 'ト', dw: 'ド' },
};

const VOWELS = 'aiueo';

const kanaByPrefix = new Map<string, string[]>();

function addSpelling(spelling: string, kana: string): void {
  for (let length = 1; length <= spelling.length; length++) {
    const prefix = spelling.slice(0, length);
    kanaByPrefix.set(prefix, [...getSyllables(prefix), kana]);
  }
}

/** Returns the kana of every syllable whose romaji starts with `prefix`. */
export function getSyllables(prefix: string): readonly string[] {
  return kanaByPrefix.get(prefix) ?? [];
}

for (const row of SYLLABLE_ROWS.trim().split(/\s*[|\n]\s*/)) {
  const [consonants, ...cells] = row.split(/:? /);
  for (const consonant of consonants.replace('-', '').split(',')) {
    for (const [column, kana] of cells.entries()) {
      if (kana !== '.') addSpelling(consonant + VOWELS[column], kana);
    }
  }
}
for (const [smallKana, kanaByConsonant] of Object.entries(DIGRAPHS)) {
  for (const [consonant, kana] of Object.entries(kanaByConsonant)) {
    [...smallKana].forEach((small, column) =>
      addSpelling(consonant + VOWELS[column], kana + small),
    );
  }
}
addSpelling('xn', 'ン');
