import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { usePageTextScale } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import {
  fonts,
  mostTextScale,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../themes';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

const enlarged = ({ fontSize = 0, lineHeight = 0 }: TextStyle, by: number) => ({
  fontSize: fontSize * by,
  lineHeight: lineHeight * by,
});

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  centered,
  heading,
  style,
  maxFontSizeMultiplier,
  ...rest
}: TextProps) {
  const colors = useColors();
  const mostScale = maxFontSizeMultiplier ?? mostTextScale[variant];
  const scale = usePageTextScale(
    rest.allowFontScaling === false ? 1 : mostScale,
  );
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      maxFontSizeMultiplier={mostScale}
      {...rest}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        centered && styles.centered,
        style,
        scale > 1 &&
          enlarged(StyleSheet.flatten([typography[variant], style]), scale),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
