import { OPEN_STATUSES, type Reply } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HostField, type ChosenHost } from '../../../components/hosts';
import { Section } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { FormSheet } from '../../../components/sheets';
import { Text } from '../../../components/text';
import { VisitCard } from '../../../components/visits';
import { useAction, useEndpoint } from '../../../hooks/api';
import { useToast } from '../../../hooks/toast';
import { errorText } from '../../../services/api';

const MOST_SHOWN = 20;

interface DeactivateSheetProps {
  /** If they are deactivated already, only their visits are handed over. */
  person: Reply<'getStaffMember'>;
  onClose: () => void;
}

export function DeactivateSheet({ person, onClose }: DeactivateSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { id, full_name: name, active, open_visits: count } = person;
  const [successor, setSuccessor] = useState<ChosenHost | null>(null);
  const visits = useEndpoint(
    'listVisits',
    { query: { host_id: id, status: OPEN_STATUSES.join(), limit: MOST_SHOWN } },
    { persist: false },
  );
  const deactivate = useAction('updateStaff', {
    onSuccess() {
      onClose();
      toast(
        successor
          ? t('manage.deactivate.handedOver', { name: successor.full_name })
          : t('manage.deactivate.done', { name }),
      );
    },
  });
  const deactivateLabel = successor
    ? 'manage.deactivate.withHandOver'
    : 'manage.deactivate.action';

  return (
    <FormSheet
      title={
        active
          ? t('manage.deactivate.question', { name })
          : t('manage.deactivate.handOver')
      }
      submitLabel={t(active ? deactivateLabel : 'manage.deactivate.handOver')}
      danger={active}
      disabled={!active && !successor}
      form={{
        submit: () =>
          deactivate.mutate({
            params: { id },
            body: { active: false, hand_over_to: successor?.id },
          }),
        isSubmitting: deactivate.isPending,
        failure: deactivate.error && errorText(deactivate.error),
      }}
      onClose={onClose}
    >
      {active && (
        <Text color="muted">{t('manage.deactivate.consequence')}</Text>
      )}
      {count > 0 && (
        <>
          <HostField
            label={t('manage.deactivate.successor')}
            help={successor ? undefined : t('manage.deactivate.successorHelp')}
            locationId={person.location_ids[0]}
            except={[id]}
            value={successor}
            onChange={setSuccessor}
          />
          <Section title={t('manage.deactivate.visits', { count })}>
            <QueryState query={visits}>
              {({ items }) =>
                items.map(visit => <VisitCard key={visit.id} visit={visit} />)
              }
            </QueryState>
            {count > MOST_SHOWN && (
              <Text color="muted" centered>
                {t('manage.deactivate.more', { more: count - MOST_SHOWN })}
              </Text>
            )}
          </Section>
        </>
      )}
    </FormSheet>
  );
}
