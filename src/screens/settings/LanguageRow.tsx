import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '../../components/accounts';
import { IconRow } from '../../components/cards';
import { useAction } from '../../hooks/api';
import { useServices } from '../../hooks/services';
import { usePreferences } from '../../hooks/session';
import { useToast } from '../../hooks/toast';
import { languageNames, type Language } from '../../i18n';

/** Sets the language of this device, and of the mails that the server sends this user. */
export function LanguageRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const { session } = useServices();
  const { language, setLanguage } = usePreferences();
  const [choosing, setChoosing] = useState(false);
  const save = useAction('updateMe', {
    onSuccess: session.updateProfile,
    onError: () =>
      toast(t('settings.mailLanguageUnchanged'), { tone: 'warning' }),
  });

  function choose(next: Language) {
    setLanguage(next);
    save.mutate({ body: { language: next } });
  }

  return (
    <>
      <IconRow
        icon={Languages}
        label={t('settings.language')}
        value={languageNames[language]}
        onPress={() => setChoosing(true)}
      />
      <LanguageSheet
        visible={choosing}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
