import type { Language } from '@consumer-safety/core/values/language';
import { createInstance } from 'i18next';
import { createContext, createElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLanguage } from '../platform/device-language.ts';

export const i18n = createInstance();

void i18n.init({
  lng: deviceLanguage(),
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Everything is drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
  language?: Language,
) => string;

export interface Strings<Key extends string> {
  /** For components, which redraw when the language changes. */
  useT(): Translate<Key>;
  /** For everything else, such as a notification. */
  t: Translate<Key>;
}

/**
 * A feature's texts, each as `[Korean, English]`, so that neither language can lack one. They load with the feature.
 * Hermes has no plural rules: word a count so that it needs none, or give the singular its own key.
 */
export function defineStrings<Key extends string>(
  namespace: string,
  texts: Record<Key, readonly [ko: string, en: string]>,
): Strings<Key> {
  for (const [key, [ko, en]] of Object.entries<readonly [string, string]>(texts)) {
    i18n.addResource('ko', namespace, key, ko, { silent: true });
    i18n.addResource('en', namespace, key, en, { silent: true });
  }
  // Most texts have nothing to fill in, and a list asks for dozens of them in a frame.
  const t: Translate<Key> = (key, values, lng = i18n.language as Language) =>
    (!values && texts[key]?.[lng === 'ko' ? 0 : 1]) || i18n.t(key as string, { ns: namespace, replace: values, lng });
  return {
    t,
    useT() {
      useLanguage();
      return t;
    },
  };
}

const LanguageContext = createContext(deviceLanguage());

/** One subscription for the whole app: `useTranslation` copies the instance for each component that calls it. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const value = useTranslation(undefined, { i18n, useSuspense: false }).i18n.language as Language;
  return createElement(LanguageContext, { value }, children);
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
