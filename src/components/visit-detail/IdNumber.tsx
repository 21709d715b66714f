import { may, type Visit } from '@anteroom/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/session';
import { space } from '../../themes';
import { IconButton } from '../buttons';
import { Text } from '../text';
import { RevealSheet } from './RevealSheet';

const SHOWN_FOR_MS = 30_000;

interface IdNumberProps {
  visit: Visit;
}

/** Masked. The whole number lives only in this component's state, and not for long. */
export function IdNumber({ visit }: IdNumberProps) {
  const { t } = useTranslation();
  const user = useUser();
  const [asking, setAsking] = useState(false);
  const [whole, setWhole] = useState<string>();

  useEffect(() => {
    if (!whole) return undefined;
    const timer = setTimeout(() => setWhole(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [whole]);

  return (
    <View style={styles.number}>
      <Text selectable>{whole ?? visit.visitor?.id_number}</Text>
      {may(user, 'reveal_id', visit, new Date()) && (
        <View style={styles.button}>
          <IconButton
            icon={whole ? EyeOff : Eye}
            color="success"
            label={t(whole ? 'ledger.reveal.hide' : 'ledger.reveal.title')}
            onPress={() => (whole ? setWhole(undefined) : setAsking(true))}
          />
        </View>
      )}
      {asking && (
        <RevealSheet
          visitId={visit.id}
          onReveal={setWhole}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's target reaches into the gaps, so this row stays as tall as the others.
  number: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  button: { marginVertical: -space.md, marginRight: -space.md },
});
