import { StyleSheet, View, type ViewProps } from 'react-native';
import { useCardSurface } from '../../hooks/theme';
import { space } from '../../themes';

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useCardSurface(), styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
});
