import type { Alert } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LinkButton } from '../buttons';
import { space } from '../../themes';
import { AlertBanner } from './AlertBanner';

interface BannerStackProps {
  alerts: Alert[];
  /** How many show before "Show more" is pressed. */
  mostUnasked: number;
}

export function BannerStack({ alerts, mostUnasked }: BannerStackProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const more = alerts.length - mostUnasked;
  if (showsAll && more <= 0) setShowsAll(false);
  const shown = showsAll ? alerts : alerts.slice(0, mostUnasked);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.stack}
      >
        {shown.map(alert => (
          <AlertBanner key={alert.id} alert={alert} />
        ))}
      </ScrollView>
      {more > 0 && (
        <View style={styles.more}>
          <LinkButton
            label={
              showsAll ? t('host.fewerAlerts') : t('host.moreAlerts', { more })
            }
            onPress={() => setShowsAll(!showsAll)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm, padding: space.sm },
  more: { alignSelf: 'center' },
});
