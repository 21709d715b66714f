import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlacement } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import { sizes, space } from '../../themes';
import { listStyles } from './list-styles';
import { Scroller } from './Scroller';
import { StatusStrips, type StatusStripsProps } from './StatusStrips';

const widths = {
  form: sizes.formWidth,
  list: sizes.listWidth,
  full: undefined,
};

interface ScreenProps extends StatusStripsProps {
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof widths;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Centres short content from top to bottom. */
  centered?: boolean;
  /** Drawn in a modal, over the bar and another screen. */
  covering?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  width = 'form',
  scroll = true,
  centered,
  covering,
  offlineMessage,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const placement = usePlacement();
  const isRoomy = useWindowDimensions().width > sizes.formWidth;
  const barHeight = covering ? 0 : placement.barHeight;
  const column = [styles.column, { maxWidth: widths[width] }];
  return (
    <View
      role={covering ? undefined : 'main'}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(barHeight, insets.bottom),
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>
          {header}
          <StatusStrips offlineMessage={offlineMessage} />
        </View>
        {scroll ? (
          <Scroller
            aboveFooter={!!footer}
            snug={!!footer && isRoomy && !centered && width !== 'full'}
            contentStyle={[
              column,
              styles.content,
              footer ? styles.aboveFooter : listStyles.content,
              centered && styles.centered,
            ]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={[column, styles.content, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View
            style={[column, styles.footer, barHeight > 0 && listStyles.content]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    paddingHorizontal: space.gutter,
  },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md },
  centered: { justifyContent: 'center' },
  aboveFooter: { paddingBottom: space.md },
  footer: { gap: 10, paddingTop: space.md, paddingBottom: space.lg },
});
