import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCardSurface, useColors } from '../../hooks/theme';
import { space, type Tone } from '../../themes';
import { Touchable } from '../buttons';
import { Avatar } from '../identity';
import { Text } from '../text';
import { StatusTag, type Tag } from './StatusTag';

// With less room than this for the name, the tags move below it.
const NAME_WIDTH = 108;

export interface StatusCardProps {
  tone: Tone;
  title: string;
  subtitle?: string;
  tags?: readonly Tag[];
  /** A short remark under the tags, such as a time. */
  note?: string;
  /** In place of the title's initials. */
  leading?: ReactNode;
  /** A button of its own at the card's end. */
  trailing?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
  /** Buttons below. */
  children?: ReactNode;
}

export function StatusCard({
  tone,
  title,
  subtitle,
  tags = [],
  note,
  leading,
  trailing,
  selected,
  onPress,
  children,
}: StatusCardProps) {
  const colors = useColors();
  const surface = useCardSurface();
  const flexBasis = NAME_WIDTH * useWindowDimensions().fontScale;

  const summary = (
    <>
      {leading ?? <Avatar name={title} />}
      <View style={styles.columns}>
        <View style={[styles.words, { flexBasis }]}>
          <Text variant="title" numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.status}>
          {tags.map(tag => (
            <StatusTag key={tag.label} {...tag} />
          ))}
          {!!note && (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          )}
        </View>
      </View>
    </>
  );
  const summaryStyle = [styles.summary, !trailing && styles.padded];

  return (
    <View
      style={[
        surface,
        styles.card,
        selected && { backgroundColor: colors.selected },
      ]}
    >
      <View style={[styles.bar, { backgroundColor: colors[tone] }]} />
      <View style={styles.top}>
        {onPress ? (
          <Touchable onPress={onPress} style={summaryStyle}>
            {summary}
          </Touchable>
        ) : (
          <View style={summaryStyle}>{summary}</View>
        )}
        {trailing}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingLeft: 5 },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  top: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.md,
  },
  padded: { paddingRight: space.md },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  status: { alignItems: 'flex-end', gap: 3, maxWidth: '100%' },
  actions: { gap: space.sm, padding: space.md, paddingTop: 0 },
});
