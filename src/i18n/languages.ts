import { findBestLanguageTag } from 'react-native-localize';

export const languages = ['en', 'es', 'hi', 'bn'] as const;

export type Language = (typeof languages)[number];

/** Each in its own script, so that a reader finds theirs whatever is set. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  hi: 'हिन्दी',
  bn: 'বাংলা',
};

export function deviceLanguage(): Language {
  return findBestLanguageTag(languages)?.languageTag ?? 'en';
}
