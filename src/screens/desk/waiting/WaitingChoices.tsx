import { may, type Visit, type VisitAction } from '@anteroom/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleX from 'lucide-react-native/icons/circle-x';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '../../../components/cards';
import { useAction } from '../../../hooks/api';
import { useUser } from '../../../hooks/session';
import { useFailureToast, useToast } from '../../../hooks/toast';
import { CancelSheet } from './CancelSheet';
import { ChangeHostSheet } from './ChangeHostSheet';

interface WaitingChoicesProps {
  visit: Visit;
}

export function WaitingChoices({ visit }: WaitingChoicesProps) {
  const { t } = useTranslation();
  const user = useUser();
  const toast = useToast();
  const onError = useFailureToast();
  const [sheet, setSheet] = useState<'host' | 'cancel'>();
  const remind = useAction('remindHost', {
    onError,
    onSuccess: () => toast(t('desk.waiting.reminded')),
  });
  const escalate = useAction('escalateVisit', {
    onError,
    onSuccess: () => toast(t('desk.waiting.escalated')),
  });
  const can = (action: VisitAction) => may(user, action, visit, new Date());
  const params = { id: visit.id };
  const close = () => setSheet(undefined);

  return (
    <View>
      {can('remind') && (
        <IconRow
          icon={BellRing}
          label={t('desk.waiting.remind')}
          onPress={() => remind.isPending || remind.mutate({ params })}
        />
      )}
      {can('change_host') && (
        <IconRow
          icon={Users}
          label={t('desk.waiting.changeHost')}
          onPress={() => setSheet('host')}
        />
      )}
      {can('escalate') && !visit.escalated && (
        <IconRow
          icon={ShieldUser}
          label={t('desk.waiting.escalate')}
          onPress={() => escalate.isPending || escalate.mutate({ params })}
        />
      )}
      {can('cancel') && (
        <IconRow
          icon={CircleX}
          color="danger"
          label={t('desk.cancel.title')}
          onPress={() => setSheet('cancel')}
        />
      )}
      {sheet === 'host' && <ChangeHostSheet visit={visit} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet visit={visit} onClose={close} />}
    </View>
  );
}
