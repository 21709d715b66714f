import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/session';
import { languageNames, languages } from '../../i18n';
import { ChoiceSheet } from '../inputs';

const choices = languages.map(value => ({
  value,
  label: languageNames[value],
}));

interface LanguageSheetProps {
  visible: boolean;
  onChoose: (language: (typeof languages)[number]) => void;
  onClose: () => void;
}

export function LanguageSheet(sheet: LanguageSheetProps) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  return (
    <ChoiceSheet
      {...sheet}
      title={t('settings.language')}
      choices={choices}
      value={language}
    />
  );
}
