import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PhotoSlot } from '../../offline/edits/PhotoEditor';
import type { LocalStore } from '../../offline/openLocalStore';
import type { Services } from '../../services/Services';
import { toJpeg, UnreadablePhotoError } from './toJpeg';

/** Imports images from the camera or the library into a photo slot. */
export class PhotoImporter {
  constructor(
    private readonly photos: LocalStore['photos'],
    private readonly deleteTempFile: Services['deleteTempFile'],
  ) {}

  async importImage(slot: PhotoSlot, uri: string): Promise<void> {
    const jpeg = await toJpeg(uri);
    await this.photos.attachPhoto(slot, jpeg);
    this.deleteTempFile(jpeg.uri);
    this.deleteTempFile(uri);
  }

  /** The system picker needs no permission, so it works with limited library access. */
  async pickImage(slot: PhotoSlot): Promise<string | undefined> {
    await this.photos.savePickerSlot(slot);
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
    }).catch((cause: unknown) => {
      throw new UnreadablePhotoError('launchImageLibraryAsync failed.', {
        cause,
      });
    });
    return assets?.[0].uri;
  }

  async recoverInterruptedPick(): Promise<void> {
    const result = await getPendingResultAsync();
    const uri = result && 'assets' in result && result.assets?.[0].uri;
    const slot = uri && (await this.photos.loadPickerSlot());
    if (slot) await this.importImage(slot, uri);
  }
}
