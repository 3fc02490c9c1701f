import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ja',
  resources: { ja: { translation: ja }, en: { translation: en } },
  initAsync: false,
  // Strings are rendered by Text, never as markup.
  interpolation: { escapeValue: false },
});
