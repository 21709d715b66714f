import { LANGUAGES as languages, type Language } from '@anteroom/contract';

export { languages, type Language };

/** Each in its own script, so that a reader finds theirs whatever is set. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  hi: 'हिन्दी',
  bn: 'বাংলা',
};

/** The first of the device's language tags that the app speaks. */
export function bestLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap(tag =>
    languages.filter(language => language === tag.split('-')[0]),
  );
  return spoken[0] ?? 'en';
}

// Day before month in English, and one set of digits on every screen.
const formattingTags: Record<string, string> = {
  en: 'en-GB',
  bn: 'bn-u-nu-latn',
};

export const formattingTag = (language: string) =>
  formattingTags[language] ?? language;
