import { useWindowDimensions } from 'react-native';
import { sizes } from '../../themes';
import { useTextScale } from './useTextScale';

const MOST_GROWTH = 1.4;

/** Large text needs a wider rail, and a wider window before there is room for one. */
const useGrowth = () => Math.max(useTextScale(MOST_GROWTH), 1);

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom * useGrowth();
}

export const useRailWidth = () => sizes.rail * useGrowth();
