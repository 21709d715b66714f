import { useCallback, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RevealContext } from '../../hooks/layout';
import { space } from '../../themes';

interface ScrollerProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Scroller({ contentStyle, children }: ScrollerProps) {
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
      contentContainerStyle={styles.container}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
