// Each group lists the canonical form, then the old and variant forms used in names.
const VARIANT_GROUPS = `
  高髙 崎﨑嵜碕 辺邊邉 斉斎齋齊 吉𠮷 沢澤 島嶋嶌 浜濱濵 広廣 国國圀
  桜櫻 恵惠 真眞 竜龍 滝瀧 徳德 瀬瀨 柳栁 桑桒 富冨 野埜 峰峯 館舘 淵渕渊
  栄榮 関關 黒黑 横橫 蔵藏 条條 曽曾 檜桧 槙槇 薮藪籔 篭籠 梁簗 船舩 杉杦
  松枩柗 岡崗 土圡𡈽 橋槗 塩鹽 亀龜 鶴靏靎 稲稻 穂穗 荘莊 浅淺 渋澁澀 与與
  万萬 円圓 寿壽 実實 豊豐 礼禮 弥彌 亜亞 来來 楽樂 学學 会會 伝傳 児兒
  内內 寛寬 将將 尚尙 岳嶽 岩巖巌 戸戶 恒恆 暁曉 晃晄 清淸 渉涉 渓溪 満滿
  瑶瑤 遥遙 凛凜 尭堯 絵繪 緑綠 緒緖 聡聰 薫薰 衛衞 郎郞 郷鄕 鉄鐵 静靜 青靑
  頼賴 黄黃 歩步 姫姬 彦彥 秋穐龝 芦蘆 萌萠 翠翆 涼凉 蛍螢 麦麥 宝寶
  乗乘 剣劍剱 勲勳 団團 増增 対對 当當 昇曻 権權 県縣 継繼 縄繩 脇𦚰 隆𨺓
  鷗鴎 柿柹 梅楳 村邨 淳湻 並竝 桟棧 禄祿 祢禰 穣穰 誉譽 顕顯 駅驛`;

const CANONICAL_FORMS = new Map(
  VARIANT_GROUPS.trim()
    .split(/\s+/)
    .flatMap(([canonical, ...variants]) =>
      variants.map((variant) => [variant, canonical]),
    ),
);

const VARIANT_PATTERN = new RegExp(
  `[${[...CANONICAL_FORMS.keys()].join('')}]`,
  'gu',
);

export function toCanonicalKanji(text: string): string {
  if (!/[\u3400-\ufaff]/.test(text)) return text;
  return text.replace(
    VARIANT_PATTERN,
    (variant) => CANONICAL_FORMS.get(variant) ?? variant,
  );
}
