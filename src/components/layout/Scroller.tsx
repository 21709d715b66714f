import { useCallback, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RevealContext } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import { space } from '../../themes';

interface ScrollerProps {
  contentStyle: StyleProp<ViewStyle>;
  /** Takes no more height than its content, so that a footer follows closely. */
  snug?: boolean;
  /** Draws a rule at its foot if there is more than fits, which a footer would hide. */
  aboveFooter?: boolean;
  children: ReactNode;
}

export function Scroller({
  contentStyle,
  snug,
  aboveFooter,
  children,
}: ScrollerProps) {
  const colors = useColors();
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View | null) => {
    if (content.current) {
      view?.measureLayout(content.current, (_x, y) =>
        scroll.current?.scrollTo({ y: y - space.md }),
      );
    }
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, grown) => setContentHeight(grown)}
      style={[
        snug && styles.snug,
        aboveFooter && [
          styles.ruled,
          contentHeight > height + space.md && { borderColor: colors.barEdge },
        ],
      ]}
      contentContainerStyle={styles.container}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  snug: { flexGrow: 0 },
  ruled: { borderBottomWidth: 1, borderColor: 'transparent' },
  container: { flexGrow: 1 },
});
