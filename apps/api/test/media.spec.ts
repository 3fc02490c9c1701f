import sharp from 'sharp';

import { CleanupService } from '../src/cleanup/cleanup.service.ts';
import { formatError, signUp } from './support/apiClient.ts';
import { createImage, createJpeg } from './support/factories.ts';
import { setUpApi } from './support/setUpApi.ts';

const api = setUpApi();
let account;

beforeAll(async () => {
  account = await signUp(api);
});

async function readStoredMetadata(jpeg, size = 'full') {
  const { body } = await account
    .sendRequest('get', `/media/${await account.addFile(jpeg)}?size=${size}`)
    .expect(200);
  return sharp(body).metadata();
}

test('a rotated 4032×3024 photo is stored upright at 1536×2048', async () => {
  const jpeg = await createImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await readStoredMetadata(jpeg)).toMatchObject({
    format: 'jpeg',
    width: 1536,
    height: 2048,
  });
});

test('a small photo is not enlarged', async () => {
  expect(await readStoredMetadata(await createJpeg(640, 480))).toMatchObject({
    width: 640,
    height: 480,
  });
});

test('EXIF and GPS data are removed', async () => {
  const jpeg = await createImage()
    .withExif({ IFD3: { GPSLatitude: '35/1 41/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await readStoredMetadata(jpeg)).exif).toBeUndefined();
});

test('a thumbnail is at most 480 px', async () => {
  expect(
    await readStoredMetadata(await createJpeg(2000, 1000), 'thumb'),
  ).toMatchObject({ width: 480, height: 240 });
});

test.each([
  ['a PNG', '400 invalid_image', () => createImage().png().toBuffer()],
  ['over 10 MB', '413 too_large', () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  ['over 25 megapixels', '413 too_large', () => createJpeg(5001, 5000)],
])('an upload that is %s gets %s', async (_name, expected, createUpload) => {
  expect(formatError(await account.uploadFile(await createUpload()))).toBe(
    expected,
  );
});

test('deleting a client deletes its files from disk', async () => {
  const { client, photo } = await account.addClientTree();
  await account.deleteRow('client', client).expect(204);
  expect(await api.listMediaPaths(photo.fileId)).toEqual([]);
});

test('cleanup deletes only unreferenced files older than 24 hours', async () => {
  const { photo } = await account.addClientTree();
  const oldFileId = await account.addFile();
  await api.runSql(
    "update media_files set created_at = now() - interval '25 hours'",
  );
  const newFileId = await account.addFile();

  await api.app.get(CleanupService).deleteOrphanedFiles();

  const paths = await Promise.all(
    [photo.fileId, oldFileId, newFileId].map(api.listMediaPaths),
  );
  expect(paths.map(({ length }) => length)).toEqual([2, 0, 2]);
});
