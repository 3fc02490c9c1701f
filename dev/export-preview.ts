import { execSync } from 'node:child_process';

import { DEV_APP_DIRECTORY, EXPO_OFFLINE_ENV } from './expo.ts';

// Builds the dev entry's production web bundle, for the browser tests and benchmarks.
execSync('expo export --platform web', {
  cwd: DEV_APP_DIRECTORY,
  env: { ...process.env, ...EXPO_OFFLINE_ENV },
  stdio: 'inherit',
});
