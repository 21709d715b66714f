import type { AuditAction, AuditEntry } from '@anteroom/contract';
import { StyleSheet, View } from 'react-native';
import { TimelineRow } from '../../../components/visits';
import { useDates } from '../../../hooks/dates';
import { useColors } from '../../../hooks/theme';
import { useNow } from '../../../hooks/time';
import { space, type Tone } from '../../../themes';
import { dotted } from '../../../utils/dotted';

/** What an auditor looks for first: data that left or was destroyed, and people kept out. */
const tones: Partial<Record<AuditAction, Tone>> = {
  sign_in_failed: 'danger',
  hold_refused: 'danger',
  visit_deleted: 'danger',
  visits_erased: 'danger',
  admin_recovered: 'warning',
  id_revealed: 'warning',
  visits_exported: 'warning',
  audit_exported: 'warning',
  hold_cleared: 'success',
  signed_in: 'neutral',
};

interface AuditRowProps {
  entry: AuditEntry;
  timezone: string;
}

export function AuditRow({ entry, timezone }: AuditRowProps) {
  const colors = useColors();
  const time = useDates().when(entry.at, timezone, useNow());
  const { who, what, detail } = entry.words;
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <TimelineRow
        tone={tones[entry.action] ?? 'info'}
        title={dotted(what, detail)}
        detail={who}
        time={time}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, borderBottomWidth: 1 },
});
