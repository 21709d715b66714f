import { getLocales, getTimeZone } from 'react-native-localize';
import type { Locale } from '../locale';

export const locale: Locale = {
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  timezone: getTimeZone,
};
