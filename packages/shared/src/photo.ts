import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  rowIdentityShape,
  type RowIdentity,
} from './fields.ts';

export const PHOTO_KINDS = ['reference', 'result'] as const;
export const PHOTO_SIZES = ['full', 'thumb'] as const;

export type PhotoKind = (typeof PHOTO_KINDS)[number];
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The server takes `path`, `width` and `height` from the file itself. */
export const photoBodySchema = z.object({
  ...rowIdentityShape,
  bookingId: idSchema,
  kind: z.enum(PHOTO_KINDS, 'bad_choice'),
  fileId: idSchema,
  takenAt: instantSchema,
  updatedAt: instantSchema,
});

export type MediaFile = {
  fileId: string;
  path: string;
  width: number;
  height: number;
};
export type PhotoBody = z.output<typeof photoBodySchema>;
export type Photo = PhotoBody & RowIdentity & MediaFile;

export function mediaPath(fileId: string): string {
  return `/media/${fileId}`;
}
