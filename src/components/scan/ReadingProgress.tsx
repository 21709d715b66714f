import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/theme';
import { radius, space } from '../../themes';
import { LinkButton } from '../buttons';
import { Text } from '../text';

// Taking the photo counts too, and an empty bar would look stuck.
const AT_START = 15;

interface ReadingProgressProps {
  share: number;
  onCancel: () => void;
}

export function ReadingProgress({ share, onCancel }: ReadingProgressProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = Math.round(AT_START + share * (100 - AT_START));
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t('scan.reading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <Text color="muted">{t('scan.reading')}</Text>
        <View style={[styles.bar, { backgroundColor: colors.border }]}>
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: colors.success },
            ]}
          />
        </View>
      </View>
      <LinkButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flex: 1, gap: space.sm },
  bar: { height: 4, borderRadius: radius.pill },
});
