import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/theme';
import { radius, type ColorName } from '../../themes';
import { initials } from '../../utils/initials';
import { Text } from '../text';

interface AvatarProps {
  name: string;
  size?: number;
  ring?: ColorName;
}

export function Avatar({ name, size = 40, ring }: AvatarProps) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.avatar },
        ring && [
          styles.ringed,
          { borderColor: colors[ring === 'success' ? 'primary' : ring] },
        ],
      ]}
    >
      <Text
        weight="medium"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.55 }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ringed: { borderWidth: 4 },
});
