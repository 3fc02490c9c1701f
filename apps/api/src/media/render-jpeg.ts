import { PHOTO_LIMITS } from '@tsuyanote/shared';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../http/api-error.ts';
import type { Renditions } from './media-store.ts';

const THUMB_EDGE_PX = 480;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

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

async function encodeRenditions(upload: Buffer): Promise<RenderedPhoto> {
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
}

/** Re-encodes `upload`, which applies its orientation and removes EXIF and GPS data. */
export async function renderJpeg(upload: Buffer): Promise<RenderedPhoto> {
  // Checked first, so that no other decoder ever parses an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE))
    throw new ApiError('invalid_image');
  try {
    const { width, height } = await sharp(upload, {
      limitInputPixels: false,
    }).metadata();
    if (width * height > PHOTO_LIMITS.uploadPixels)
      throw new ApiError('too_large');
    return await encodeRenditions(upload);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('invalid_image');
  }
}
