import { useWindowDimensions } from 'react-native';
import { mostTextScale } from '../../themes';

/** How much larger than usual the reader has made body text. */
export const useTextScale = () =>
  Math.min(useWindowDimensions().fontScale, mostTextScale.body);

/** From here words need the room that decoration and columns would take. */
export const useIsLargeText = () => useTextScale() > 1.3;
