export const DEV_APP_DIRECTORY = 'apps/mobile/dev';

export const PREVIEW_DIRECTORY = `${DEV_APP_DIRECTORY}/dist`;

/** Stops Expo from calling external hosts and advertising itself on the network. */
export const EXPO_OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
