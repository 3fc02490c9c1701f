import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
      join(directory, name),
    ),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  return executablePath;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
    // Blocks every host except loopback.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};

export const DEVICE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: 'Asia/Tokyo',
  locale: 'en-GB',
};
