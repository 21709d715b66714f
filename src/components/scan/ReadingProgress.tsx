import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes';
import { LinkButton } from '../buttons';
import { ProgressBar } from '../progress';

// Taking the photo counts too, and an empty bar would look stuck.
const AT_START = 15;

interface ReadingProgressProps {
  share: number;
  onCancel: () => void;
}

export function ReadingProgress({ share, onCancel }: ReadingProgressProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ProgressBar
        label={t('scan.reading')}
        percent={Math.round(AT_START + share * (100 - AT_START))}
      />
      <LinkButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
