import { I18n } from 'i18n-js';
import { memoize } from '../Memoize.js';
import en from './English.js';
import ko from './Korean.js';

const TRANSLATIONS = { en, ko };
const i18n = new I18n(TRANSLATIONS, { defaultLocale: 'en', enableFallback: true });

/** Takes the first of the phone's languages that the app has, and gives it back. */
export function chooseLanguage(preferred) {
  i18n.locale = preferred.find(code => code in TRANSLATIONS) ?? 'en';
  return i18n.locale;
}

// Most strings have no values, and a look-up in i18n-js is slow enough to show in a list.
const fixedStrings = memoize(locale => memoize(key => i18n.t(key, { locale })));

export const t = (key, values) => (values ? i18n.t(key, values) : fixedStrings(i18n.locale)(key));
