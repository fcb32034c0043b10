import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from '../assets/locales/en';
import {es} from '../assets/locales/es';

export type Language = 'es' | 'en';

/** Maps a BCP 47 tag to a supported language. Spanish is the default. */
export function resolveLanguage(languageTag: string): Language {
  return languageTag.split('-')[0] === 'en' ? 'en' : 'es';
}

export const i18n = createInstance();

// Bundled resources load synchronously, so the returned promise is already settled.
void i18n.use(initReactI18next).init({
  resources: {es, en},
  lng: 'es',
  fallbackLng: 'es',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings literally; HTML escaping would corrupt names.
  interpolation: {escapeValue: false},
});
