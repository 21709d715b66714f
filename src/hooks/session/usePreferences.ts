import { useDispatch } from 'react-redux';
import { deviceLanguage, setLanguage, type Language } from '../../i18n';
import { preferred, useStored } from '../../redux';
import type { ThemeName } from '../../themes';

export function usePreferences() {
  const dispatch = useDispatch();
  const theme = useStored(state => state.preferences.theme);
  const language = useStored(state => state.preferences.language);

  return {
    theme,
    language: language ?? deviceLanguage(),
    setTheme(next: ThemeName) {
      dispatch(preferred({ theme: next }));
    },
    setLanguage(next: Language) {
      dispatch(preferred({ language: next }));
      void setLanguage(next);
    },
  };
}
