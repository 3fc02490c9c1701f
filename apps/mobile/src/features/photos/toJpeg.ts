import { PHOTO_LIMITS } from '@tsuyanote/shared';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from 'expo-image-manipulator';

import type { Jpeg } from '../../offline/edits/PhotoEditor';

export class UnreadablePhotoError extends Error {}

async function encodeJpeg(uri: string): Promise<Jpeg> {
  const { longEdgePx, jpegQuality } = PHOTO_LIMITS;
  const context = ImageManipulator.manipulate(uri);
  let upright: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // Measures the decoded image, because a picker's reported size may ignore EXIF orientation.
    upright = await context.renderAsync();
    const scale = longEdgePx / Math.max(upright.width, upright.height);
    if (scale < 1) {
      const scaleEdge = (edge: number): number =>
        Math.max(1, Math.round(edge * scale));
      resized = await context
        .resize({
          width: scaleEdge(upright.width),
          height: scaleEdge(upright.height),
        })
        .renderAsync();
    }
    return await (resized ?? upright).saveAsync({
      format: SaveFormat.JPEG,
      compress: jpegQuality,
    });
  } finally {
    // Decoded bitmaps hold tens of megabytes of native memory.
    for (const resource of [resized, upright, context]) resource?.release();
  }
}

/** Converts the image at `uri` to an upright JPEG within `PHOTO_LIMITS.longEdgePx`. */
export function toJpeg(uri: string): Promise<Jpeg> {
  return encodeJpeg(uri).catch((cause: unknown) => {
    throw new UnreadablePhotoError(`Cannot convert ${uri} to JPEG.`, { cause });
  });
}
