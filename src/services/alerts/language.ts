import type { Store } from '../../device';
import { bestLanguage, i18n, setLanguage } from '../../i18n';
import { ignore } from '../../utils/ignore';
import type { Unsubscribe } from '../../utils/signal';

const KEY = 'alerts.language';

/** The screens choose the language, and an app that is woken by a notification has none. */
export function createLanguageMemory(preferences: Store) {
  let isChosen = false;

  function remember(language: string) {
    isChosen = true;
    preferences.setItem(KEY, language).catch(ignore);
  }

  return {
    follow(): Unsubscribe {
      i18n.on('languageChanged', remember);
      return () => i18n.off('languageChanged', remember);
    },
    async recall() {
      const last = !isChosen && (await preferences.getItem(KEY).catch(ignore));
      if (last && !isChosen) await setLanguage(bestLanguage([last]));
    },
  };
}
