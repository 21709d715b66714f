import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReveal } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import { radius, space, type Tone } from '../../themes';
import type { Offer } from '../../types/offer';
import { Button } from '../buttons';
import { Icon, Text } from '../text';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Offer;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const colors = useColors();
  const isInScroller = !!useReveal();
  const state = (
    <View style={styles.state}>
      {icon && (
        <View style={[styles.disc, { backgroundColor: `${colors[tone]}22` }]}>
          <Icon icon={icon} color={tone} size={30} />
        </View>
      )}
      <Text variant="title" centered>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" centered>
          {message}
        </Text>
      )}
      {action && (
        <Button compact variant="accent" {...action} style={styles.action} />
      )}
      {children && <View style={styles.more}>{children}</View>}
    </View>
  );
  // In a list's place nothing else would scroll it into view.
  return isInScroller ? (
    state
  ) : (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {state}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, alignSelf: 'stretch' },
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: { padding: 18, marginBottom: space.sm, borderRadius: radius.pill },
  action: { marginTop: space.md },
  more: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
});
