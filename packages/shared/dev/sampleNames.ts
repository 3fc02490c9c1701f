import type { SeededRandom } from './SeededRandom.ts';

export type NamePart = [kanji: string, katakana: string];
export type NameGenerator = (
  random: SeededRandom,
) => [surname: NamePart, given: NamePart];

function parseNameParts(list: string): NamePart[] {
  return list
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(':') as NamePart);
}

const COMMON_SURNAMES = parseNameParts(`
  佐藤:サトウ 鈴木:スズキ 髙橋:タカハシ 田中:タナカ 伊藤:イトウ 渡邊:ワタナベ 小林:コバヤシ
  加藤:カトウ 佐々木:ササキ 齋藤:サイトウ 清水:シミズ 山崎:ヤマサキ 山﨑:ヤマザキ 後藤:ゴトウ
  近藤:コンドウ 服部:ハットリ 本間:ホンマ 望月:モチヅキ 井上:イノウエ 長谷川:ハセガワ 庄司:ショウジ`);
const SURNAME_PREFIXES = parseNameParts(`
  青:アオ 秋:アキ 浅:アサ 荒:アラ 飯:イイ 池:イケ 石:イシ 今:イマ 岩:イワ 上:ウエ 内:ウチ 江:エ
  大:オオ 小:オ 岡:オカ 片:カタ 金:カナ 川:カワ 北:キタ 栗:クリ 黒:クロ 小:コ 坂:サカ 桜:サクラ
  篠:シノ 柴:シバ 杉:スギ 関:セキ 高:タカ 竹:タケ 谷:タニ 土:ツチ 寺:テラ 富:トミ 中:ナカ 永:ナガ
  西:ニシ 野:ノ 浜:ハマ 平:ヒラ 福:フク 藤:フジ 星:ホシ 前:マエ 松:マツ 三:ミ 宮:ミヤ 村:ムラ
  森:モリ 安:ヤス 山:ヤマ 横:ヨコ 吉:ヨシ 若:ワカ`);
const SURNAME_SUFFIXES = parseNameParts(`
  田:ダ 田:タ 本:モト 川:カワ 野:ノ 井:イ 村:ムラ 島:シマ 崎:ザキ 沢:サワ 原:ハラ 岡:オカ 口:グチ
  木:キ 山:ヤマ 橋:ハシ 谷:タニ 下:シタ 浦:ウラ 塚:ヅカ 瀬:セ 尾:オ 部:ベ 内:ウチ 倉:クラ 永:ナガ`);
const COMMON_GIVEN_NAMES = parseNameParts(`
  花:ハナ 愛:アイ 葵:アオイ 凛:リン 彩:アヤ さくら:サクラ 美咲:ミサキ 瑞希:ミズキ 結衣:ユイ 奈々:ナナ
  翔子:ショウコ 京子:キョウコ 純子:ジュンコ 涼子:リョウコ 環奈:カンナ 千尋:チヒロ 恵:メグミ 遥:ハルカ`);
const GIVEN_PREFIXES = parseNameParts(`
  亜:ア 彩:アヤ 絵:エ 佳:カ 和:カズ 久:ク 恵:ケイ 琴:コト 沙:サ 里:サト 志:シ 千:チ 智:トモ 奈:ナ
  夏:ナツ 典:ノリ 春:ハル 陽:ヒ 裕:ヒロ 文:フミ 真:マ 美:ミ 桃:モモ 由:ユ 優:ユウ 理:リ 玲:レイ`);
const GIVEN_SUFFIXES = parseNameParts(`
  子:コ 美:ミ 香:カ 菜:ナ 希:キ 恵:エ 穂:ホ 央:オ 乃:ノ 代:ヨ 莉:リ 紗:サ 音:ネ 美子:ミコ 里奈:リナ`);

function generateNamePart(
  random: SeededRandom,
  common: NamePart[],
  prefixes: NamePart[],
  suffixes: NamePart[],
): NamePart {
  const [prefix, suffix] = [
    random.pickItem(prefixes),
    random.pickItem(suffixes),
  ];
  return random.nextInt(4) === 0 || prefix[1] === suffix[1]
    ? random.pickItem(common)
    : [prefix[0] + suffix[0], prefix[1] + suffix[1]];
}

/** Combines model-written name parts at random. The names are fictional. */
export const generateSampleName: NameGenerator = (random) => [
  generateNamePart(random, COMMON_SURNAMES, SURNAME_PREFIXES, SURNAME_SUFFIXES),
  generateNamePart(random, COMMON_GIVEN_NAMES, GIVEN_PREFIXES, GIVEN_SUFFIXES),
];
