import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Root } from '../Root';
import { createPhoneServices } from '../src/services/createPhoneServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { FakeRoot } from './fake/FakeRoot';

declare global {
  /** Set by the browser tests, which run one bundle against several servers. */
  var apiUrlUnderTest: string | undefined;
}

const inBrowser = Platform.OS === 'web';
const devHost = inBrowser
  ? location.hostname
  : Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl =
  globalThis.apiUrlUnderTest ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${devHost}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`;

const services = inBrowser
  ? createBrowserServices(apiUrl)
  : createPhoneServices(apiUrl);
const App = process.env.EXPO_PUBLIC_DEV_BACKEND === 'fake' ? FakeRoot : Root;

registerRootComponent(() => <App services={services} />);
