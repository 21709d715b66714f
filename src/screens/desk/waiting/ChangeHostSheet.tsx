import type { Visit } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HostField, type ChosenHost } from '../../../components/hosts';
import { FormSheet } from '../../../components/sheets';
import { useAction } from '../../../hooks/api';
import { useUser } from '../../../hooks/session';
import { errorText } from '../../../services/api';

interface ChangeHostSheetProps {
  visit: Visit;
  onClose: () => void;
}

export function ChangeHostSheet({ visit, onClose }: ChangeHostSheetProps) {
  const { t } = useTranslation();
  const user = useUser();
  const [host, setHost] = useState<ChosenHost | null>(null);
  const change = useAction('changeHost', { onSuccess: onClose });

  function submit() {
    if (host && !change.isPending) {
      change.mutate({ params: { id: visit.id }, body: { host_id: host.id } });
    }
  }

  return (
    <FormSheet
      tall
      title={t('desk.waiting.changeHost')}
      submitLabel={t('desk.walkIn.submit')}
      disabled={!host}
      form={{
        submit,
        isSubmitting: change.isPending,
        failure: change.error && errorText(change.error),
      }}
      onClose={onClose}
    >
      <HostField
        autoFocus
        label={t('desk.waiting.newHost')}
        locationId={visit.location_id}
        except={[user.id, visit.host_id]}
        value={host}
        onChange={setHost}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
