import type { VisitEventType } from '@anteroom/contract';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import { radius, space, typography, type Tone } from '../../themes';
import { Text } from '../text';

export const eventTones: Record<VisitEventType, Tone> = {
  created: 'info',
  notified: 'success',
  unreachable: 'danger',
  reminded: 'warning',
  escalated: 'warning',
  host_changed: 'warning',
  accepted: 'success',
  rejected: 'danger',
  checked_in: 'success',
  checked_out: 'neutral',
  checkout_undone: 'success',
  asked_if_left: 'warning',
  rescheduled: 'info',
  cancelled: 'neutral',
  expired: 'neutral',
  corrected: 'neutral',
  filled_ahead: 'info',
  held: 'danger',
  cleared: 'success',
  refused: 'danger',
  deleted_field: 'neutral',
};

const DOT = 10;

interface TimelineRowProps {
  tone: Tone;
  title: string;
  detail?: string;
  time: string;
}

export function TimelineRow({ tone, title, detail, time }: TimelineRowProps) {
  const colors = useColors();
  const marginTop = (typography.body.lineHeight * useTextScale() - DOT) / 2;
  return (
    <View style={styles.row}>
      <View
        style={[styles.dot, { marginTop, backgroundColor: colors[tone] }]}
      />
      <View style={styles.words}>
        <Text>{title}</Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted" style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill },
  words: { flex: 1 },
  time: { maxWidth: '40%', marginTop: 1, textAlign: 'right' },
});
