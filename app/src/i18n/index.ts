/** Initializes i18next. Hermes has no `Intl.PluralRules`, hence the polyfill. */
import 'intl-pluralrules';
import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would be displayed literally.
  interpolation: { escapeValue: false },
});
