import 'intl-pluralrules';

import { type Language, LANGUAGES } from '@xeira/domain';
import { memoize } from 'es-toolkit';
import { createInstance, type i18n, type TFunction } from 'i18next';

import { es } from './es';
import { gl } from './gl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof gl };
  }
}

/** Each in its own language, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { gl: 'Galego', es: 'Español' };

export function preferredLanguage(deviceLanguages: readonly string[]): Language {
  return (
    deviceLanguages.find((code): code is Language => LANGUAGES.some((ours) => ours === code)) ??
    'gl'
  );
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { gl: { translation: gl }, es: { translation: es } },
    initAsync: false,
    // React escapes what it shows, and the record book escapes its own.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** Looks a fixed phrase up only once. A list or a record book asks for the same few on every row. */
export function remembering(t: TFunction): TFunction {
  const translate = t as (key: string, options?: object) => string;
  const fixed = memoize((key: string) => translate(key));
  return ((key: string, options?: object) =>
    options ? translate(key, options) : fixed(key)) as TFunction;
}
