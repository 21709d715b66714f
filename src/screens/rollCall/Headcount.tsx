import { headcount, type ListedPerson } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Track } from '../../components/progress';
import { Text } from '../../components/text';
import { space } from '../../themes';

interface HeadcountProps {
  people: readonly ListedPerson[];
}

export function Headcount({ people }: HeadcountProps) {
  const { t } = useTranslation();
  const { safe, total } = headcount(people);
  return (
    <View aria-live="polite" style={styles.headcount}>
      <Text variant="name" heading={2}>
        {t('rollCall.count', { safe, total })}
      </Text>
      <Track done={safe} total={total} />
    </View>
  );
}

const styles = StyleSheet.create({
  headcount: { gap: space.sm },
});
