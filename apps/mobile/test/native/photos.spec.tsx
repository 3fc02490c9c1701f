import { CameraView, useCameraPermissions } from 'expo-camera';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { PhotoImporter } from '../../src/features/photos/PhotoImporter';
import { createImageFile } from './support/imageFiles';
import { pressButton, renderApp } from './support/renderApp';

const buildPickerResult = (metadata) => ({
  canceled: false,
  assets: [{ uri: createImageFile(metadata) }],
});

async function openPhotoSource(sourceLabel) {
  const app = await renderApp(({ booking }) => `/booking/${booking.id}`);
  await pressButton('Add a photo: Result');
  await pressButton(sourceLabel);
  return app;
}

const expectUpload = (salon, expected) =>
  waitFor(() => expect([...salon.files.values()]).toMatchObject([expected]));

test.each([
  ['heic', 3024, 4032, 1536, 2048],
  ['png', 640, 480, 640, 480],
])(
  'a %s pick of %d×%d is uploaded as a %d×%d JPEG',
  async (format, width, height, expectedWidth, expectedHeight) => {
    launchImageLibraryAsync.mockResolvedValue(
      buildPickerResult({ format, width, height }),
    );
    const { salon } = await openPhotoSource('Choose from library');
    await expectUpload(salon, {
      format: 'jpeg',
      compress: 0.8,
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);

test('an unreadable pick shows a message', async () => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(null));
  await openPhotoSource('Choose from library');
  expect(await screen.findByText(/couldn't be read/)).toBeOnTheScreen();
});

test('a camera capture is resized and uploaded', async () => {
  useCameraPermissions.mockReturnValue([{ granted: true }]);
  const { salon } = await openPhotoSource('Take photo');
  const [{ ref, onCameraReady }] = CameraView.mock.lastCall;
  ref.current = {
    takePictureAsync: async () => ({
      uri: createImageFile({ width: 4032, height: 3024 }),
    }),
  };
  act(onCameraReady);
  await pressButton('Take the photo');
  await expectUpload(salon, { width: 2048, height: 1536 });
});

test('a denied camera can open the system settings', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }]);
  const { services } = await openPhotoSource('Take photo');
  await pressButton('Open Settings');
  expect(services.openSettings).toHaveBeenCalled();
});

test('a render error shows the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  useCameraPermissions.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await openPhotoSource('Take photo');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a pick delivered after the app was killed fills its slot', async () => {
  const { store, booking, services } = await renderApp();
  await screen.findByText('Today');
  await store.photos.savePickerSlot({
    bookingId: booking.id,
    kind: 'reference',
  });
  getPendingResultAsync.mockResolvedValueOnce(
    buildPickerResult({ width: 640, height: 480 }),
  );
  await new PhotoImporter(
    store.photos,
    services.deleteTempFile,
  ).recoverInterruptedPick();
  expect(store.view.getPhoto(booking.id, 'reference')).toMatchObject({
    width: 640,
  });
});
