import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/layout';
import { useCardSurface, useColors, useSheetSurface } from '../../hooks/theme';
import { space, type Tone } from '../../themes';
import { Touchable } from '../buttons';
import { Avatar } from '../identity';
import { Text } from '../text';
import { StatusTag, type Tag } from './StatusTag';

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
  /** Above a screen, as a banner. */
  floating?: boolean;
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
  floating,
  onPress,
  children,
}: StatusCardProps) {
  const colors = useColors();
  const surface = useCardSurface();
  const floatingSurface = useSheetSurface();
  const isLargeText = useIsLargeText();

  const summary = (
    <>
      {leading ?? (!isLargeText && <Avatar name={title} />)}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="title" numberOfLines={4} style={styles.title}>
            {title}
          </Text>
          {tags.map(tag => (
            <StatusTag key={tag.label} {...tag} />
          ))}
        </View>
        {!!(subtitle || note) && (
          <View style={styles.line}>
            <Text
              variant="caption"
              color="muted"
              numberOfLines={3}
              style={isLargeText ? styles.title : styles.subtitle}
            >
              {subtitle}
            </Text>
            {!!note && (
              <Text variant="caption" color="muted">
                {note}
              </Text>
            )}
          </View>
        )}
      </View>
    </>
  );
  const summaryStyle = [styles.summary, !trailing && styles.padded];

  return (
    <View
      style={[
        surface,
        styles.card,
        floating && [floatingSurface, { borderColor: colors.border }],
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
    gap: 10,
    paddingLeft: 10,
    paddingVertical: space.md,
  },
  padded: { paddingRight: space.md },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: { flexGrow: 1 },
  subtitle: { flexGrow: 1, flexBasis: '50%' },
  actions: { gap: space.sm, padding: space.md, paddingTop: 0 },
});
