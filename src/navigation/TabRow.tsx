import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../hooks/theme';
import { TabButton } from './TabButton';
import { useSiteMap } from './useSiteMap';

const NOTCH = 64;

interface TabRowProps {
  height: number;
  selected: string | undefined;
  onSelect: (name: string) => void;
}

/** The tabs on either side of the notch, and the bar's ground under the home indicator. */
export function TabRow({ height, selected, onSelect }: TabRowProps) {
  const { tabs } = useSiteMap();
  const colors = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  const middle = Math.ceil(tabs.length / 2);
  return (
    <>
      <View
        role="navigation"
        style={[styles.row, { height, bottom, left, right }]}
      >
        {[tabs.slice(0, middle), tabs.slice(middle)].map((side, index) => (
          <View key={index} style={styles.side}>
            {side.map(({ name }) => (
              <TabButton
                key={name}
                name={name}
                selected={name === selected}
                onPress={() => name !== selected && onSelect(name)}
              />
            ))}
          </View>
        ))}
      </View>
      <View
        style={[
          styles.ground,
          { height: bottom + 1, backgroundColor: colors.bar },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    gap: NOTCH,
    pointerEvents: 'box-none',
  },
  side: { flex: 1, flexDirection: 'row' },
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
