import { useWindowDimensions } from 'react-native';
import { sizes } from '../../themes';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}
