import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import english from './assets/locales/en.json';

// The 6 MB Android default is exhausted by a few years of data.
const STORAGE_LIMIT = {
  type: 'property',
  key: 'AsyncStorage_db_size_in_MB',
  value: '512',
} as const;

export default function buildConfig({ config }: ConfigContext): ExpoConfig {
  // English is the fallback for locales without their own permission strings.
  const ios = {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, ...english.ios },
  };

  return withGradleProperties({ ...config, ios } as ExpoConfig, (gradle) => {
    const others = gradle.modResults.filter(
      (line) => !('key' in line && line.key === STORAGE_LIMIT.key),
    );
    return { ...gradle, modResults: [...others, STORAGE_LIMIT] };
  });
}
