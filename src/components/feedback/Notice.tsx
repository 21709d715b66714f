import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import { mostTextScale, radius, sizes, space, type Tone } from '../../themes';
import type { Offer } from '../../types/offer';
import { LinkButton } from '../buttons';
import { Icon, Text } from '../text';
import { useAnnouncement } from './useAnnouncement';

export const toneIcons: Record<Tone, LucideIcon> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  info: Info,
  neutral: Info,
};

/** With less room than this for the words, the action goes below them. */
const WORDS_WIDTH = 170;

interface NoticeProps {
  /** Without one, nothing is drawn. */
  message: string | false | null | undefined;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Offer;
  /** Never scrolls away, so its words grow less. */
  pinned?: boolean;
}

export function Notice({
  message,
  tone = 'info',
  icon,
  action,
  pinned,
}: NoticeProps) {
  const colors = useColors();
  const mostScale = mostTextScale[pinned ? 'pinned' : 'body'];
  const flexBasis = WORDS_WIDTH * useTextScale(mostScale);
  useAnnouncement(tone === 'danger' && message);
  if (!message) {
    return null;
  }
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        {
          backgroundColor: `${colors[tone]}14`,
          borderColor: `${colors[tone]}66`,
        },
      ]}
    >
      <View style={[styles.words, { flexBasis }]}>
        <Icon icon={icon ?? toneIcons[tone]} color={tone} />
        <Text maxFontSizeMultiplier={mostScale}>{message}</Text>
      </View>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
});
