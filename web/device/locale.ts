import type { Locale } from '../../src/device';

export const locale: Locale = {
  languages: () => navigator.languages,
  timezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
