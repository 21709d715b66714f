// Hermes has no Intl.PluralRules, which i18next needs as it starts.
import 'intl-pluralrules';
import { createInstance, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { languages, type Language } from './languages';
import { texts as english } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const loaders: Record<string, () => Promise<{ texts: object }>> = {
  es: () => import('./locales/es'),
  hi: () => import('./locales/hi'),
  bn: () => import('./locales/bn'),
};

const loadOnFirstUse: BackendModule = {
  type: 'backend',
  init() {},
  read(language, _namespace, done) {
    loaders[language]?.().then(
      ({ texts }) => done(null, texts),
      (error: Error) => done(error, false),
    );
  },
};

export const i18n = createInstance();

void i18n
  .use(loadOnFirstUse)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    supportedLngs: languages,
    resources: { en: { translation: english } },
    partialBundledLanguages: true,
    initAsync: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });

/** English stands in for a language that could not be fetched. */
export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
}
