import type { Visit } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, useAnnouncement } from '../../../components/feedback';
import { Avatar } from '../../../components/identity';
import { Text } from '../../../components/text';
import { useVisitWords } from '../../../components/visits';
import { useIsShort } from '../../../hooks/layout';
import { useColors } from '../../../hooks/theme';
import { useNow } from '../../../hooks/time';
import { radius, space } from '../../../themes';
import { dotted } from '../../../utils/dotted';
import { WaitClock } from './WaitClock';

interface OutcomeProps {
  visit: Visit;
}

/** Where the walk-in stands, large enough to read across the desk. */
export function Outcome({ visit }: OutcomeProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isShort = useIsShort();
  const words = useVisitWords();
  const { label, tone } = words.tag(visit, useNow());
  const name = visit.host.full_name;
  const isPending = visit.status === 'pending';
  const isWithHost = isPending && !visit.held;
  const verdict =
    visit.status === 'checked_in' ? t('common.status.accepted') : label;
  useAnnouncement(!isPending && verdict);

  return (
    <>
      <View aria-live="polite" style={styles.outcome}>
        {!isShort && (
          <View style={[styles.halo, { backgroundColor: `${colors[tone]}1F` }]}>
            <Avatar
              name={isWithHost ? name : words.name(visit)}
              size={112}
              ring={tone}
            />
          </View>
        )}
        <Text
          variant={isPending ? 'name' : 'figure'}
          color={isWithHost ? 'text' : tone}
          heading={2}
          centered
        >
          {isWithHost ? t('desk.waiting.for', { name }) : verdict}
        </Text>
        <Text variant="row" color="muted" numberOfLines={3} centered>
          {dotted(
            words.name(visit),
            isWithHost ? visit.purpose : t('desk.waiting.toSee', { name }),
          )}
        </Text>
      </View>
      {isWithHost && <WaitClock visit={visit} />}
      <Notice
        tone="neutral"
        message={isPending && visit.held && t('desk.waiting.heldHelp')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: space.xs },
  halo: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.pill,
  },
});
