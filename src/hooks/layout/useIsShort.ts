import { useWindowDimensions } from 'react-native';
import { sizes } from '../../themes';
import { useTextScale } from './useTextScale';

/** Few lines fit: a phone on its side, a zoomed page, or large text. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < sizes.shortBelow * useTextScale();
}
