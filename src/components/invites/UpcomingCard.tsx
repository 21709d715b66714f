import type { Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGroup } from '../../hooks/invites';
import { useColors } from '../../hooks/theme';
import { useNow } from '../../hooks/time';
import { radius } from '../../themes';
import { dotted } from '../../utils/dotted';
import type { Tag } from '../cards';
import { Icon } from '../text';
import { VisitCard } from '../visits';
import { useInviteWords } from './useInviteWords';

interface UpcomingCardProps {
  visit: Visit;
}

/** A host's invitation to come, which stands for its whole series or group. */
export function UpcomingCard({ visit }: UpcomingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const words = useInviteWords();
  const now = useNow();
  const group = useGroup(visit.group_id).data;
  const about = dotted(
    visit.purpose || visit.location.name,
    visit.invite?.repeats ? t('groups.repeat.repeats') : undefined,
  );

  if (!group) {
    return (
      <VisitCard
        visit={visit}
        subtitle={dotted(visit.visitor?.company, about)}
        tags={[words.tag(visit, now)]}
        onPress={() => navigation.navigate('InviteDetail', { id: visit.id })}
      />
    );
  }

  const tags: Tag[] = [
    group.arrived > 0
      ? { label: words.arrivals(group), tone: 'success' }
      : { label: t('common.status.invited'), tone: 'info' },
  ];
  if (group.failed > 0) {
    tags.push({ label: t('invites.mail.notSent'), tone: 'danger' });
  }
  return (
    <VisitCard
      visit={visit}
      leading={
        <View style={[styles.disc, { backgroundColor: colors.avatar }]}>
          <Icon icon={Users} />
        </View>
      }
      title={t('groups.guests', { count: group.guests })}
      subtitle={about}
      tags={tags}
      onPress={() => navigation.navigate('Group', { id: group.id })}
    />
  );
}

const styles = StyleSheet.create({
  disc: { padding: 10, borderRadius: radius.pill },
});
