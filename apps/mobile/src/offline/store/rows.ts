import type { Booking, Client, Photo, Preferences } from '@tsuyanote/shared';

/** `fileId` is null until the photo's file has been uploaded. */
export type LocalPhoto = Omit<Photo, 'fileId' | 'path'> & {
  fileId: string | null;
};

export type LocalRows = {
  client: Client;
  booking: Booking;
  photo: LocalPhoto;
  profile: Preferences & { id: string };
};

export type LocalType = keyof LocalRows;
export type LocalRef = { type: LocalType; id: string };
export type TypedRow = {
  [Type in LocalType]: { type: Type; row: LocalRows[Type] };
}[LocalType];
