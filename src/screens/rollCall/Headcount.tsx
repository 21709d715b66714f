import { headcount, type ListedPerson } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { useColors } from '../../hooks/theme';
import { radius, space } from '../../themes';

interface HeadcountProps {
  people: readonly ListedPerson[];
}

export function Headcount({ people }: HeadcountProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { safe, total } = headcount(people);
  return (
    <View aria-live="polite" style={styles.headcount}>
      <Text variant="name" heading={2}>
        {t('rollCall.count', { safe, total })}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ flex: safe, backgroundColor: colors.primary }} />
        <View style={{ flex: total - safe }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headcount: { gap: space.sm },
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
