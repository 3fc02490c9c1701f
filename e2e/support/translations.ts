import { createRequire } from 'node:module';

// Playwright loads the app package as CommonJS, which has no named ESM exports.
const loadModule = createRequire(import.meta.url);

export const TRANSLATIONS = {
  ja: loadModule('../../apps/mobile/src/i18n/ja.ts').ja,
  en: loadModule('../../apps/mobile/src/i18n/en.ts').en,
};
