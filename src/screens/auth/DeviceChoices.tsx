import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LanguageSheet } from '../../components/accounts';
import { LinkButton } from '../../components/buttons';
import { useServices, useWatched } from '../../hooks/services';
import { usePreferences } from '../../hooks/session';
import { languageNames } from '../../i18n';
import { space } from '../../themes';
import { ServerSheet } from './ServerSheet';

/** What someone may need to set before they can sign in: the language and, on a phone, the server. */
export function DeviceChoices() {
  const { t } = useTranslation();
  const { server, device } = useServices();
  const { language, setLanguage } = usePreferences();
  const host = useWatched(server).replace(/^https:\/\//, '');
  const [sheet, setSheet] = useState<'language' | 'server' | null>(
    host ? null : 'server',
  );
  const close = () => setSheet(null);

  return (
    <View style={styles.row}>
      <LinkButton
        color="muted"
        label={languageNames[language]}
        accessibilityLabel={`${t('settings.language')}: ${languageNames[language]}`}
        onPress={() => setSheet('language')}
      />
      {device.traits.canChangeServer && (
        <LinkButton
          color={host ? 'muted' : 'warning'}
          label={
            host ? t('auth.server.current', { host }) : t('auth.server.title')
          }
          onPress={() => setSheet('server')}
        />
      )}
      <LanguageSheet
        visible={sheet === 'language'}
        onChoose={setLanguage}
        onClose={close}
      />
      {sheet === 'server' && <ServerSheet onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
  },
});
