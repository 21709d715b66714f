import type { Visit } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Sheet } from '../../../components/sheets';
import { Text } from '../../../components/text';
import { ignore } from '../../../utils/ignore';

/** Dials the host, and shows the number for a desk that can't dial. Draw `dialog`. */
export function useCallHost({ full_name: name, phone, email }: Visit['host']) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  return {
    call() {
      setVisible(true);
      if (phone) {
        Linking.openURL(`tel:${phone}`).catch(ignore);
      }
    },
    dialog: (
      <Sheet
        centered
        visible={visible}
        title={t('desk.call.named', { name })}
        onClose={() => setVisible(false)}
      >
        <Text color="muted">
          {t(phone ? 'desk.call.dial' : 'desk.call.noPhone')}
        </Text>
        {/* A number is large already, and any larger would break in two. */}
        <Text
          selectable
          allowFontScaling={!phone}
          variant={phone ? 'welcome' : 'title'}
        >
          {phone ?? email}
        </Text>
      </Sheet>
    ),
  };
}
