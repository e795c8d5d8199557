import i18next, {type ParseKeys} from 'i18next';
import {initReactI18next} from 'react-i18next';

import en from './en/translation';
import {DEFAULT_LANGUAGE, LANGUAGES, type Language} from './languages';
import tr from './tr/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof tr};
  }
}

export type TranslationKey = ParseKeys;

// Hermes has no Intl.PluralRules. i18next then selects `_one` for a count of 1
// and `_other` for the rest, which is the rule of both languages.
i18next.use(initReactI18next).init({
  resources: {tr: {translation: tr}, en: {translation: en}},
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: {escapeValue: false},
});

export const getLanguage = (): Language =>
  LANGUAGES.find(language => language === i18next.language) ?? DEFAULT_LANGUAGE;
