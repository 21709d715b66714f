import type { Reply } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '../../../components/cards';
import { ConfirmedRow } from '../../../components/sheets';
import { useAction } from '../../../hooks/api';
import { useDates } from '../../../hooks/dates';
import { useDevice } from '../../../hooks/services';
import { useToast } from '../../../hooks/toast';
import { useOutcomeToasts } from '../useOutcomeToasts';
import { DeactivateSheet } from './DeactivateSheet';

interface StaffActionsProps {
  person: Reply<'getStaffMember'>;
  onWithdrawn: () => void;
}

export function StaffActions({ person, onWithdrawn }: StaffActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { locale } = useDevice();
  const toast = useToast();
  const toasts = useOutcomeToasts();
  const [isDeactivating, setIsDeactivating] = useState(false);
  const { full_name: name, active, invited_at } = person;
  const params = { id: person.id };

  const resend = useAction(
    'resendStaffInvitation',
    toasts(t('manage.staff.invited', { email: person.email })),
  );
  const reactivate = useAction(
    'updateStaff',
    toasts(t('manage.member.reactivated', { name })),
  );
  const withdraw = useAction('withdrawStaff', {
    onSuccess() {
      toast(t('manage.member.withdrawn'));
      onWithdrawn();
    },
  });

  const isAwaited = active && !person.joined;
  const canWithdraw = !person.joined && !person.has_visits;
  return (
    <View>
      <IconRow
        icon={Pencil}
        label={t('manage.member.edit')}
        detail={t(
          person.joined
            ? 'manage.member.editHelp'
            : 'manage.member.editInvitedHelp',
        )}
        onPress={() => navigation.navigate('EditStaff', params)}
      />
      {isAwaited && (
        <IconRow
          icon={Send}
          label={t(invited_at ? 'manage.member.resend' : 'manage.staff.send')}
          detail={
            invited_at
              ? t('manage.member.lastInvited', {
                  day: dates.day(invited_at, locale.timezone()),
                })
              : undefined
          }
          onPress={() => resend.isPending || resend.mutate({ params })}
        />
      )}
      {!active && (
        <IconRow
          icon={UserCheck}
          label={t('manage.member.reactivate')}
          onPress={() => reactivate.mutate({ params, body: { active: true } })}
        />
      )}
      {!active && person.open_visits > 0 && (
        <IconRow
          icon={ArrowRightLeft}
          label={t('manage.deactivate.handOver')}
          onPress={() => setIsDeactivating(true)}
        />
      )}
      {active && !canWithdraw && (
        <IconRow
          icon={UserX}
          color="danger"
          label={t('manage.deactivate.action')}
          onPress={() => setIsDeactivating(true)}
        />
      )}
      {canWithdraw && (
        <ConfirmedRow
          icon={MailX}
          label={t(
            invited_at ? 'manage.member.withdraw' : 'manage.member.remove',
          )}
          question={t('manage.member.withdrawQuestion', { name })}
          consequence={t('manage.member.withdrawConsequence')}
          confirmLabel={t('manage.remove')}
          action={withdraw}
          onConfirm={() => withdraw.mutate({ params })}
        />
      )}
      {isDeactivating && (
        <DeactivateSheet
          person={person}
          onClose={() => setIsDeactivating(false)}
        />
      )}
    </View>
  );
}
