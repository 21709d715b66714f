import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/layout';
import { useCardSurface } from '../../hooks/theme';
import { space } from '../../themes';
import { Icon, Text } from '../text';
import { ButtonRow } from './ButtonRow';
import { Touchable } from './Touchable';

interface ActionTilesProps {
  actions: { label: string; icon: LucideIcon; onPress: () => void }[];
}

export function ActionTiles({ actions }: ActionTilesProps) {
  const surface = useCardSurface();
  const isLargeText = useIsLargeText();
  return (
    <ButtonRow minWidth={isLargeText ? 140 : 84}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[surface, styles.tile, isLargeText && styles.flat]}
        >
          <Icon icon={icon} color="success" size={28} />
          <Text weight="medium" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 1,
    paddingVertical: 14,
  },
  flat: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
});
