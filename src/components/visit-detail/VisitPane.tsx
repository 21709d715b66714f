import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEndpoint } from '../../hooks/api';
import { useColors } from '../../hooks/theme';
import { space } from '../../themes';
import { IconButton } from '../buttons';
import { QueryState } from '../queries';
import { useNextStep } from './useNextStep';
import { VisitRecord } from './VisitRecord';

interface VisitPaneProps {
  id: string;
  /** Also called once the visit is deleted. */
  onClose: () => void;
}

/** Visit Detail as a column beside a wide list's `Screen`. */
export function VisitPane({ id, onClose }: VisitPaneProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const query = useEndpoint('getVisit', { params: { id } });
  const nextStep = useNextStep(query.data);
  return (
    <View
      key={id}
      role="complementary"
      aria-label={t('ledger.visit.title')}
      style={[
        styles.pane,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.close}>
          <IconButton
            icon={X}
            color="muted"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <QueryState query={query}>
          {visit => <VisitRecord visit={visit} onDeleted={onClose} />}
        </QueryState>
      </ScrollView>
      {nextStep && <View style={styles.footer}>{nextStep}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: 360, borderLeftWidth: 1 },
  content: { gap: space.md, padding: 20, paddingTop: space.xl },
  close: { position: 'absolute', top: space.sm, right: space.sm, zIndex: 1 },
  footer: {
    paddingHorizontal: 20,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
