import { mediaPath } from '@tsuyanote/shared';

import type { MediaCalls } from './Backend';
import type { Transport } from './Transport';

export function createMediaCalls(
  transport: Transport,
  token: string,
): MediaCalls {
  return {
    uploadMedia: (uri) => transport.uploadFile('/media', uri, token),
    downloadMedia: (fileId, size) =>
      transport.requestBytes(
        { url: mediaPath(fileId), params: { size } },
        token,
      ),
    deleteMedia: (fileId) =>
      transport.requestJson(
        { method: 'DELETE', url: mediaPath(fileId) },
        token,
      ),
  };
}
