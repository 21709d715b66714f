import { View } from 'react-native';
import { listStyles } from './list-styles';

export function ListGap() {
  return <View style={listStyles.gap} />;
}
