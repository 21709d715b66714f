import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../components/feedback';
import { Icon, Text } from '../../../components/text';
import { useIsShort, useIsWide } from '../../../hooks/layout';
import { useCardSurface, useColors } from '../../../hooks/theme';
import { space, type Tone } from '../../../themes';
import { dotted } from '../../../utils/dotted';

interface VerdictProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  name?: string;
  detail?: string;
  /** For the wait between guests. */
  quiet?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** The result of a scan, large enough to read from a metre away. */
export function Verdict({
  tone,
  icon,
  title,
  name,
  detail,
  quiet,
  children,
}: VerdictProps) {
  const colors = useColors();
  const surface = useCardSurface();
  const isShort = useIsShort();
  const isWide = useIsWide();
  useAnnouncement(!quiet && dotted(title, name, detail));
  const tinted = {
    borderColor: colors[tone],
    backgroundColor: `${colors[tone]}14`,
  };
  const roomyName = isWide ? 'figure' : 'welcome';
  const iconSize = (quiet ? 40 : 80) * (isWide ? 2 : 1);
  return (
    <View style={[surface, styles.panel, !quiet && [styles.edged, tinted]]}>
      {!isShort && <Icon icon={icon} color={tone} size={iconSize} />}
      <Text
        variant={quiet || isShort ? 'name' : 'figure'}
        color={quiet ? 'text' : tone}
        centered
      >
        {title}
      </Text>
      {!!name && (
        <Text variant={isShort ? 'button' : roomyName} centered>
          {name}
        </Text>
      )}
      {!!detail && (
        <Text
          variant={quiet ? 'row' : 'button'}
          weight="regular"
          color="muted"
          centered
        >
          {detail}
        </Text>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
  },
  edged: { borderWidth: 2 },
  buttons: { width: '100%', maxWidth: 360, gap: space.xs, marginTop: space.md },
});
