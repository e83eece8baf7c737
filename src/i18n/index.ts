import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  // React Native renders text, never markup, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
