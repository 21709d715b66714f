import { may, type Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRows, IconRow, StatusTag } from '../../../components/cards';
import { Portrait } from '../../../components/identity';
import {
  CancelButton,
  InviteAgainButton,
  useInviteWords,
} from '../../../components/invites';
import { useAction } from '../../../hooks/api';
import { useGroup } from '../../../hooks/invites';
import { useUser } from '../../../hooks/session';
import { useNow } from '../../../hooks/time';
import { languageNames } from '../../../i18n';
import { InviteActions } from './InviteActions';
import { SendStatus } from './SendStatus';
import { SeriesRow } from './SeriesRow';

interface InvitationProps {
  visit: Visit;
}

export function Invitation({ visit }: InvitationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const words = useInviteWords();
  const group = useGroup(visit.group_id).data;
  const cancelVisit = useAction('cancelVisit');
  const cancelSeries = useAction('cancelSeries');
  const { visitor, invite } = visit;
  const params = { id: visit.id };
  const tag = words.tag(visit, now);
  const mayEdit = may(user, 'edit_invite', visit, now);

  return (
    <>
      <Portrait
        name={words.name(visit)}
        detail={words.window(visit)}
        ring={tag.tone}
        size={72}
      >
        <StatusTag {...tag} />
      </Portrait>
      <SendStatus visit={visit} />
      {mayEdit && <InviteActions visit={visit} />}
      <DetailRows
        rows={[
          { label: t('invites.form.company'), value: visitor?.company },
          { label: t('invites.form.email'), value: visitor?.email },
          { label: t('invites.form.phone'), value: visitor?.phone },
          { label: t('common.location.title'), value: visit.location.name },
          { label: t('invites.form.host'), value: visit.host.full_name },
          { label: t('invites.form.purpose'), value: visit.purpose },
          {
            label: t('invites.form.language'),
            value: invite && languageNames[invite.language],
          },
        ]}
      />
      <View>
        {invite?.repeats && <SeriesRow visit={visit} />}
        {group && (
          <IconRow
            icon={Users}
            label={t('groups.title')}
            value={words.arrivals(group)}
            onPress={() =>
              navigation.navigate('Group', { id: group.id }, { pop: true })
            }
          />
        )}
        <IconRow
          icon={ListChecks}
          label={t('invites.detail.record')}
          onPress={() => navigation.navigate('VisitDetail', params)}
        />
      </View>
      <InviteAgainButton visit={visit} />
      {mayEdit && (
        <CancelButton
          label={t(
            invite?.repeats
              ? 'groups.repeat.cancelDate'
              : 'invites.cancel.label',
          )}
          question={t('invites.cancel.question')}
          message={t('invites.cancel.message', {
            name: words.name(visit),
            window: words.window(visit),
          })}
          repeats={invite?.repeats}
          onCancel={everyDate =>
            everyDate
              ? cancelSeries.mutateAsync({ params })
              : cancelVisit.mutateAsync({ params, body: {} })
          }
        />
      )}
    </>
  );
}
