import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from '../../hooks/theme';
import type { ColorName } from '../../themes';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: the words beside it carry the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
