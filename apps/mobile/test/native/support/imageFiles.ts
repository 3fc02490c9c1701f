import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

/** Creates a cache file whose content is `metadata` as JSON, in place of pixels. */
export function createImageFile(metadata) {
  const file = new File(Paths.cache, randomUUID());
  file.write(JSON.stringify(metadata));
  return file.uri;
}

export const readImageFile = (uri) => JSON.parse(new File(uri).textSync());

ImageManipulator.manipulate.mockImplementation((uri) => {
  let targetSize;
  const context = {
    release: jest.fn(),
    resize(size) {
      targetSize = size;
      return context;
    },
    async renderAsync() {
      const { width, height } = targetSize ?? readImageFile(uri);
      const saveAsync = async (options) => ({
        width,
        height,
        uri: createImageFile({ width, height, ...options }),
      });
      return { width, height, saveAsync, release: jest.fn() };
    },
  };
  return context;
});
