import { useTranslation } from 'react-i18next';
import { dateWords, type DateWords } from '../../i18n/dates';

// Intl formatters are slow to make, and every row of a list asks for them.
const byLanguage: Record<string, DateWords> = {};

export function useDates(): DateWords {
  const { i18n } = useTranslation();
  const { language } = i18n;
  return (byLanguage[language] ??= dateWords(
    language,
    i18n.getFixedT(language),
  ));
}
