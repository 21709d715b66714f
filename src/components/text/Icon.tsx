import type { LucideIcon } from 'lucide-react-native';
import { Dimensions, View } from 'react-native';
import { usePageTextScale } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import type { ColorName } from '../../themes';

const MOST_GROWTH = 1.3;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: the words beside it carry the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const colors = useColors();
  const growth = Math.min(
    Math.max(Dimensions.get('window').fontScale, usePageTextScale()),
    MOST_GROWTH,
  );
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * growth} />
    </View>
  );
}
