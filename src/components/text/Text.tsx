import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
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

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  centered,
  heading,
  style,
  ...rest
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      maxFontSizeMultiplier={mostTextScale[variant]}
      {...rest}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
