import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Text } from '../../../components/text';
import { useColors } from '../../../hooks/theme';
import { COLUMNS, TIMES, table, type Column } from './table';

// Leaves the room that the list below keeps for a browser's scroll bar.
const SCROLL_BAR_ROOM = Platform.select({
  web: { overflow: 'hidden', scrollbarGutter: 'stable' } as const,
});

/** Hidden from screen readers, as each row names its own cells. */
export function LogHeadings() {
  const { t } = useTranslation();
  const colors = useColors();
  const heading = (column: Column) => (
    <View key={column} style={table[column]}>
      <Text variant="caption" color="muted">
        {t(`ledger.facts.${column}`)}
      </Text>
    </View>
  );
  return (
    <View
      aria-hidden
      style={[table.row, SCROLL_BAR_ROOM, { borderColor: colors.border }]}
    >
      {COLUMNS.map(heading)}
      <View style={table.times}>{TIMES.map(heading)}</View>
    </View>
  );
}
