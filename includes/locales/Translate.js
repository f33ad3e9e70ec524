import { I18n } from 'i18n-js';
import en from './English.js';
import ko from './Korean.js';

const TRANSLATIONS = { en, ko };
const i18n = new I18n(TRANSLATIONS, { defaultLocale: 'en', enableFallback: true });

/** Takes the first of the phone's languages that the app has, and gives it back. */
export function chooseLanguage(preferred) {
  i18n.locale = preferred.find(code => code in TRANSLATIONS) ?? 'en';
  return i18n.locale;
}

export const t = (key, values) => i18n.t(key, values);
