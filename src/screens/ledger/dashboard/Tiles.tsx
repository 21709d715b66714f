import { TILES, type Tile } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons';
import { Text } from '../../../components/text';
import { useIsWide, useTextScale } from '../../../hooks/layout';
import { logSearch } from '../../../hooks/ledger';
import { useCardSurface } from '../../../hooks/theme';
import { space, type ColorName } from '../../../themes';
import type { LogFilters } from '../../../types/routes/ledger';

const inks: [Tile, ColorName][] = [
  ['on_site', 'success'],
  ['checked_in_today', 'text'],
  ['pending', 'warning'],
  ['expected_today', 'info'],
];

const NARROWEST = 84;

interface TilesProps {
  counts: Record<Tile, number>;
  onOpen: (filters: LogFilters) => void;
}

export function Tiles({ counts, onOpen }: TilesProps) {
  const { t } = useTranslation();
  const surface = useCardSurface();
  const isWide = useIsWide();
  const minWidth = NARROWEST * useTextScale();

  function open(tile: Tile) {
    // An earlier search would make the list shorter than the tile's number.
    logSearch.set('');
    onOpen({ ...TILES[tile], status: TILES[tile].status.join() });
  }

  return (
    <View style={styles.tiles}>
      {inks.map(([tile, ink]) => (
        <Touchable
          key={tile}
          label={`${t(`ledger.tiles.${tile}`)}: ${counts[tile]}`}
          onPress={() => open(tile)}
          style={[surface, styles.tile, isWide && styles.quarter, { minWidth }]}
        >
          <Text color="muted">{t(`ledger.tiles.${tile}`)}</Text>
          <Text variant="figure" color={ink}>
            {counts[tile]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  // The words come first, as they are spoken, and stand below the figure.
  tile: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  quarter: { flexBasis: '20%', paddingVertical: space.lg },
});
