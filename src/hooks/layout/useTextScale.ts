import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { mostTextScale } from '../../themes';

export const PageTextScaleContext = createContext(1);

/** A phone enlarges text by itself. A browser's font size does nothing until the kit applies this. */
export const usePageTextScale = (most = mostTextScale.body) =>
  Math.min(Math.max(useContext(PageTextScaleContext), 1), most);

/** How much larger than usual the reader has made body text. */
export const useTextScale = (most = mostTextScale.body) =>
  Math.min(useWindowDimensions().fontScale * usePageTextScale(), most);

/** From here words need the room that decoration and columns would take. */
export const useIsLargeText = () => useTextScale() > 1.3;
