import { File, Paths, UploadType } from 'expo-file-system';

import { createPhoneServices } from '../../src/services/createPhoneServices';
import { createImageFile } from './support/imageFiles';

const { backend, deleteTempFile, documentFiles } = createPhoneServices(
  'https://api.example.test',
);
const uploadFile = () =>
  backend.withToken('token').uploadMedia(createImageFile({}));

test('an imported file is stored under the documents directory', async () => {
  await documentFiles.importFile(createImageFile({}), 'user/pending/1.jpg');
  expect(await documentFiles.getUri('user/pending/1.jpg')).toBe(
    `${Paths.document.uri}photos/user/pending/1.jpg`,
  );
});

test('removing a directory removes its files', async () => {
  await documentFiles.write('user/thumb/1.jpg', new Uint8Array(1));
  await documentFiles.removeDirectory('user/thumb');
  expect(await documentFiles.getUri('user/thumb/1.jpg')).toBeNull();
});

test('deleteTempFile leaves a file outside the cache', () => {
  const file = new File(Paths.document, 'original.jpg');
  file.write('original');
  deleteTempFile(file.uri);
  expect(file.exists).toBe(true);
});

test('an upload is a multipart request with the bearer token', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({
    status: 201,
    headers: { 'X-Server-Time': '2027-01-07T00:00:00.000Z' },
    body: '{}',
  });
  await uploadFile();
  expect(upload).toHaveBeenCalledWith(
    'https://api.example.test/media',
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: { Authorization: 'Bearer token' },
    }),
  );
});

test('an upload without progress times out after 15 seconds', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', reject),
        ),
    );
  const upload = uploadFile();
  jest.advanceTimersByTime(15_000);
  await expect(upload).rejects.toMatchObject({ code: 'timeout' });
});
