import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, type ColorName } from '../../themes';
import { Icon } from '../text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, color, ...rest }: IconButtonProps) {
  return (
    <Touchable
      {...rest}
      corner={radius.pill}
      style={[styles.button, rest.disabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35, cursor: 'auto' },
});
