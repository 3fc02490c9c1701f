// In loose-key form: katakana, with small kana enlarged.
const JAPANESE_HONORIFIC =
  /([^ ]) ?(?:サン|サマ|チヤン|クン|様|樣|君|氏|殿|先生)[ !?.,ー]*$/;
// Requires three preceding letters, so that "Susan" is not parsed as "Su-san".
const ROMAJI_HONORIFIC =
  /([a-z]{3}|[^ ](?= )|[^a-z ]) ?(?:san|sama|chan|kun)[ !?.,]*$/;

export function removeHonorific(looseQuery: string): string {
  return looseQuery
    .replace(JAPANESE_HONORIFIC, '$1')
    .replace(ROMAJI_HONORIFIC, '$1');
}
