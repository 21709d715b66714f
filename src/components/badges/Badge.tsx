import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Label, LabelCanvas } from '../../device';
import { fonts, type FontWeight } from '../../themes';
import { QrCode } from './QrCode';

const BADGE_SIZE = { widthMm: 62, heightMm: 100 };

const MARGIN_MM = 3;
const WORDS_HEIGHT_MM = 46;
const CODE_MM = 33;
const SHRINK = 0.92;

interface BadgeWords {
  heading: string;
  name: string;
  company: string | null;
  host: string;
  date: string;
  code: string;
  hint: string;
}

// About ten bold letters fit a line at full size, and a word should not be broken.
function nameSizeMm(name: string) {
  const longestWord = Math.max(...name.split(/[\s-]/).map(word => word.length));
  return Math.max(4.5, Math.min(8, 80 / longestWord));
}

/** Black on white, as label printers print nothing else. */
function Badge({
  heading,
  name,
  company,
  host,
  date,
  code,
  hint,
  pointsPerMm,
  onReady,
}: BadgeWords & LabelCanvas) {
  const words = useRef<View>(null);
  const [scale, setScale] = useState(1);
  const mm = (length: number) => length * pointsPerMm;
  const room = mm(WORDS_HEIGHT_MM);

  // Nothing is cut short: the words shrink until they fit.
  useLayoutEffect(() => {
    words.current?.measure((_x, _y, _width, height) =>
      height > room ? setScale(scale * SHRINK) : onReady(),
    );
  }, [scale, room, onReady]);

  const line = (text: string, sizeMm: number, weight: FontWeight) => (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        {
          fontFamily: fonts[weight],
          fontSize: mm(sizeMm),
          lineHeight: mm(sizeMm * 1.35),
        },
      ]}
    >
      {text}
    </Text>
  );

  return (
    <View
      style={[
        styles.badge,
        // A fraction of a point too many would print a second, empty label.
        {
          width: Math.floor(mm(BADGE_SIZE.widthMm)),
          height: Math.floor(mm(BADGE_SIZE.heightMm)),
          padding: mm(MARGIN_MM),
        },
      ]}
    >
      <View style={{ borderBottomWidth: mm(0.6), paddingBottom: mm(1) }}>
        {line(heading, 5.5, 'bold')}
      </View>
      <View ref={words} collapsable={false} style={{ gap: mm(3 * scale) }}>
        <View>
          {line(name, nameSizeMm(name) * scale, 'bold')}
          {!!company && line(company, 4.2 * scale, 'medium')}
        </View>
        <View>
          {line(host, 3.6 * scale, 'regular')}
          {line(date, 3.6 * scale, 'bold')}
        </View>
      </View>
      <View style={styles.foot}>
        <QrCode text={code} size={mm(CODE_MM)} />
        {line(hint, 2.8, 'regular')}
      </View>
    </View>
  );
}

export const badgeLabel = (words: BadgeWords): Label => ({
  ...BADGE_SIZE,
  name: 'visitor-badge',
  draw: canvas => <Badge {...words} {...canvas} />,
});

const styles = StyleSheet.create({
  badge: { justifyContent: 'space-between', backgroundColor: '#FFFFFF' },
  text: { color: '#000000', textAlign: 'center' },
  foot: { alignItems: 'center' },
});
