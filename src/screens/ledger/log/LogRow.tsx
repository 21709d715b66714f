import type { Visit } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../components/buttons';
import { StatusTag } from '../../../components/cards';
import { Text } from '../../../components/text';
import { useVisitWords } from '../../../components/visits';
import { useColors } from '../../../hooks/theme';
import { useNow } from '../../../hooks/time';
import { COLUMNS, TIMES, table, type Column } from './table';
import { useStayTimes } from './useStayTimes';

export interface LogRowProps {
  visit: Visit;
  selected: boolean;
  onPress: () => void;
}

export function LogRow({ visit, selected, onPress }: LogRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const words = useVisitWords();
  const now = useNow();
  const { came, left, withZone } = useStayTimes(visit, now);
  const tag = words.tag(visit, now);
  const isDue = !visit.checked_in_at && !!visit.scheduled_start;
  const muted = visit.checked_in_at ? ['company'] : ['company', 'in'];
  const when = withZone(came);
  const cells = {
    visitor: words.name(visit),
    company: visit.visitor?.company,
    host: visit.host.full_name,
    status: tag.label,
    in: isDue ? t('ledger.log.due', { when }) : when,
    out: left,
  };

  const cell = (column: Column) => (
    <View key={column} style={table[column]}>
      {column === 'status' ? (
        <StatusTag {...tag} />
      ) : (
        <Text
          weight={column === 'visitor' ? 'medium' : undefined}
          color={muted.includes(column) ? 'muted' : 'text'}
          numberOfLines={2}
        >
          {cells[column]}
        </Text>
      )}
    </View>
  );

  return (
    <Touchable
      corner={0}
      onPress={onPress}
      style={[
        table.row,
        { borderColor: colors.border },
        selected && { backgroundColor: colors.input },
      ]}
    >
      {COLUMNS.map(cell)}
      <View style={table.times}>
        {TIMES.filter(time => cells[time]).map(cell)}
      </View>
    </Touchable>
  );
}
