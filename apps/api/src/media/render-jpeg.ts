import { PHOTO_LIMITS } from '@tsuyanote/shared';
import sharp, { type Sharp } from 'sharp';

import { Refusal } from '../http/refusal.ts';
import type { Renditions } from './media-store.ts';

const THUMB_EDGE_PX = 480;

export type RenderedPhoto = {
  renditions: Renditions;
  width: number;
  height: number;
};

function shrink(jpeg: Buffer, longEdge: number): Sharp {
  return sharp(jpeg)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: PHOTO_LIMITS.jpegQuality * 100 });
}

/** Encodes an upload afresh, which turns it upright and drops its EXIF and GPS. */
export async function renderJpeg(upload: Buffer): Promise<RenderedPhoto> {
  try {
    const { format, width, height } = await sharp(upload, {
      limitInputPixels: false,
    }).metadata();
    if (format !== 'jpeg') throw new Refusal('invalid_image');
    if (width * height > PHOTO_LIMITS.uploadPixels)
      throw new Refusal('too_large');

    const { data: full, info } = await shrink(
      upload,
      PHOTO_LIMITS.longEdgePx,
    ).toBuffer({ resolveWithObject: true });
    const thumb = await shrink(full, THUMB_EDGE_PX).toBuffer();
    return {
      renditions: { full, thumb },
      width: info.width,
      height: info.height,
    };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid_image');
  }
}
