import { useDispatch } from 'react-redux';
import { bestLanguage, setLanguage, type Language } from '../../i18n';
import { preferred, useStored } from '../../redux';
import type { ThemeName } from '../../themes';
import { useDevice } from '../services';

export function usePreferences() {
  const dispatch = useDispatch();
  const { locale } = useDevice();
  const theme = useStored(state => state.preferences.theme);
  const language = useStored(state => state.preferences.language);

  return {
    theme,
    language: language ?? bestLanguage(locale.languages()),
    setTheme(next: ThemeName) {
      dispatch(preferred({ theme: next }));
    },
    setLanguage(next: Language) {
      dispatch(preferred({ language: next }));
      void setLanguage(next);
    },
  };
}
