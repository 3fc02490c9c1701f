import { File, UploadType } from 'expo-file-system';

import type { SendFile } from '../api/Transport';

export const sendFile: SendFile = async ({ uri, url, ...options }) =>
  new File(uri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'image/jpeg',
    // A background session would wait indefinitely for a network; `Uploader` handles retries.
    sessionType: 'foreground',
  });
