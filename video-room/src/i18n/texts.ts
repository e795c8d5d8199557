import type {Language} from '../../../src/i18n/languages';
import en from './en';
import tr, {type Texts} from './tr';

/** The page's texts. `setLanguage` replaces them once, before the first view is shown. */
export let texts: Texts = tr;

export const setLanguage = (language: Language): void => {
  texts = {tr, en}[language];
  document.documentElement.lang = language;
};
