import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as ptBR from './pt-BR';

export type Language = 'pt-BR' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

/** English when `deviceLocale` (a BCP 47 tag) asks for it, otherwise Brazilian Portuguese. */
export function getDeviceLanguage(
  deviceLocale = Intl.DateTimeFormat().resolvedOptions().locale,
): Language {
  return /^en\b/.test(deviceLocale) ? 'en' : 'pt-BR';
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next selects `_one` for a count of 1 and `_other` for the
// rest. Node and browsers select `_one` for 0 in Portuguese: add `_zero` where a count can be 0.
i18n.use(initReactI18next).init({
  resources: { 'pt-BR': { translation: { ...ptBR } }, en: { translation: { ...en } } },
  lng: 'pt-BR',
  fallbackLng: 'pt-BR',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getCurrentLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'pt-BR';
}

/** Translates an API error code. An unknown code gets the generic message. */
export function translateErrorCode(code: string | undefined): string {
  return i18n.t(`errors.${isKnownErrorCode(code) ? code : 'unknown'}`);
}

function isKnownErrorCode(code: string | undefined): code is keyof typeof ptBR.errors {
  return code !== undefined && Object.keys(ptBR.errors).includes(code);
}
