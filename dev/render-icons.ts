import sharp from 'sharp';

import { GLOSS_PATH, NAIL_PATH } from '../apps/api/dev/nail-image.ts';

const WINE = '#6A2842';
const GOLD = '#DDBC7E';

type IconSpec = {
  fileName: string;
  sizePx: number;
  nailHeightRatio: number;
  background?: string;
};

const ICONS: IconSpec[] = [
  { fileName: 'icon', sizePx: 1024, nailHeightRatio: 0.62, background: WINE },
  // Android crops an adaptive icon to its central two thirds.
  { fileName: 'adaptive-icon', sizePx: 1024, nailHeightRatio: 0.44 },
  { fileName: 'splash', sizePx: 1024, nailHeightRatio: 0.6 },
  { fileName: 'mark', sizePx: 240, nailHeightRatio: 0.94 },
];

for (const { fileName, sizePx, nailHeightRatio, background } of ICONS) {
  const extent = 100 / nailHeightRatio;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}">
    <path d="${NAIL_PATH}" fill="${GOLD}"/>
    <path d="${GLOSS_PATH}" stroke="#fff" stroke-opacity=".9" stroke-width="4.5" stroke-linecap="round" fill="none"/></svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`apps/mobile/assets/${fileName}.png`);
}
