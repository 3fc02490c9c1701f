import sharp from 'sharp';

const PALETTES = [
  ['#EBD5CB', '#9C5C74', '#DDBC7E'],
  ['#DAD3E3', '#FFFFFF', '#B79AC9'],
  ['#E3DCC8', '#8E4B35', '#D9A066'],
  ['#F1DEDC', '#D98C9A', '#FFFFFF'],
  ['#D5E0DB', '#5F8577', '#E8D9A8'],
  ['#D9DFEA', '#40527A', '#C9CED8'],
];

/** SVG paths of an almond nail, 100 units high and centred on the origin. */
export const NAIL_PATH =
  'M0-50C16-38 28-10 28 18C28 40 16 50 0 50C-16 50-28 40-28 18C-28-10-16-38 0-50Z';
export const GLOSS_PATH = 'M-11-20C-16-8-18 4-17 18';

export function renderNailImage(
  designIndex: number,
  isResult: boolean,
): Promise<Buffer> {
  const [background, polish, accent] = PALETTES[designIndex % PALETTES.length];
  const nails = [0, 1, 2, 3].map((fingerIndex) => {
    const offset = fingerIndex - 1.5;
    const finger = isResult
      ? '<rect x="-36" y="-15" width="72" height="420" rx="36" fill="#F0C9B2"/>'
      : '';
    return `<g transform="translate(${400 + offset * 165} ${290 + offset * offset * 45}) rotate(${offset * 7}) scale(1.8)">
      ${finger}<path d="${NAIL_PATH}" fill="${fingerIndex === designIndex % 4 ? accent : polish}"/>
      <path d="${GLOSS_PATH}" stroke="#fff" stroke-opacity=".6" stroke-width="4" stroke-linecap="round" fill="none"/></g>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800"><rect width="800" height="800" fill="${background}"/>${nails.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
