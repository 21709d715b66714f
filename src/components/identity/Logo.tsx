import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../hooks/theme';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 96 }: LogoProps) {
  const { primary, onPrimary } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={primary} />
        <Path
          d="M26 76V44a22 22 0 0 1 44 0v32"
          fill="none"
          stroke={onPrimary}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Circle cx={48} cy={48} r={7} fill={onPrimary} />
        <Path d="M38 80v-9a10 10 0 0 1 20 0v9z" fill={onPrimary} />
      </Svg>
    </View>
  );
}
