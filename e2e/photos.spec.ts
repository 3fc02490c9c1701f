import { createImage, createJpeg } from '../apps/api/test/support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { blockApi, failRequests } from './support/network.ts';

let app;
let originalPhoto;

test.beforeEach(async ({ account, launchSignedIn }) => {
  const booking = await account.addBooking(await account.addClient());
  originalPhoto = await account.addPhoto(
    booking,
    {},
    await createJpeg(1600, 1200),
  );
  app = await launchSignedIn({ path: `/booking/${booking.id}` });
  await app.expectPhoto('result');
});

for (const [name, image, mimeType, width, height] of [
  [
    'a rotated 4032×3024 JPEG',
    createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg(),
    'image/jpeg',
    1536,
    2048,
  ],
  ['a 640×480 PNG', createImage(640, 480).png(), 'image/png', 640, 480],
]) {
  test(`${name} replaces the photo at ${width}×${height}`, async ({
    account,
  }) => {
    await app.tapSlotButton('replaceIn', 'result');
    await app.pickFile(await image.toBuffer(), mimeType);
    await expect
      .poll(account.pullPage)
      .toMatchObject({ photos: [{ width, height }] });
  });
}

test('an unreadable file leaves the previous photo', async ({ account }) => {
  await app.tapSlotButton('replaceIn', 'result');
  await app.pickFile(Buffer.from('not an image'));
  await app.expectText("That photo couldn't be read");
  expect((await account.pullPage()).photos).toEqual([originalPhoto]);
});

test('only the full-screen view loads the full size', async () => {
  expect(await app.getPhotoWidth('result')).toBe(480);
  await app.tapSlotButton('view', 'result');
  await expect.poll(() => app.getPhotoWidth('result')).toBe(1600);
});

test('a viewed thumbnail is shown after an offline restart', async () => {
  await blockApi(app);
  await app.page.reload();
  await app.expectPhoto('result');
});

test('removing a photo deletes its files', async ({ servers }) => {
  await app.tapSlotButton('removeFrom', 'result');
  await app.tapButton('Remove');
  await expect
    .poll(() => servers.listMediaPaths(originalPhoto.fileId))
    .toEqual([]);
});

test('the camera fills the slot', async () => {
  await app.page.context().grantPermissions(['camera']);
  await app.tapSlotButton('addTo', 'reference');
  await app.tapButton('Take photo');
  await app.page.waitForFunction(
    () =>
      document.querySelector('video')?.readyState ===
      HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await app.tapButton('Take the photo');
  await app.expectPhoto('reference');
});

test('a denied camera offers the library', async () => {
  await app.tapSlotButton('addTo', 'reference');
  await app.tapButton('Take photo');
  await app.expectText('Camera access is off');
  await app.pickFile(await createJpeg());
  await app.expectPhoto('reference');
});

test('Retry uploads a photo after its automatic retries fail', async ({
  account,
}) => {
  await failRequests(app, '/media', { times: 4 });
  await app.attachPhoto('reference', await createJpeg());
  await expect(async () => {
    await app.page.clock.fastForward('02:00');
    await expect(app.getText('Failed')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await app.tapButton('Retry');
  await expect
    .poll(async () => (await account.pullPage()).photos)
    .toHaveLength(2);
});
