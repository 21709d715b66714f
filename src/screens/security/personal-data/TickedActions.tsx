import { MOST_TICKED_VISITS, type Visit } from '@anteroom/contract';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';
import { Text } from '../../../components/text';
import { useAction } from '../../../hooks/api';
import { useExport } from '../../../hooks/ledger';
import { useFailureToast } from '../../../hooks/toast';
import { ExportSheet } from '../ExportSheet';
import { EraseButton } from './EraseButton';

interface TickedActionsProps {
  visits: Visit[];
}

export function TickedActions({ visits }: TickedActionsProps) {
  const { t } = useTranslation();
  const body = { visit_ids: visits.map(visit => visit.id) };
  const selection = useAction('selectPersonalData', {
    refresh: false,
    onError: useFailureToast(),
  });
  const file = useExport('exportPersonalData', 'personal-data', format => ({
    params: { id: selection.data?.id ?? '' },
    query: { format },
  }));

  if (visits.length > MOST_TICKED_VISITS) {
    const message = t('security.person.tooMany', { limit: MOST_TICKED_VISITS });
    return <Notice tone="warning" message={message} />;
  }
  return (
    <>
      <Text color="muted" centered>
        {t('security.person.ticked', { count: visits.length })}
      </Text>
      <ButtonRow>
        <Button
          compact
          variant="outline"
          icon={Download}
          label={t('ledger.export.title')}
          busy={selection.isPending}
          onPress={() => selection.mutate({ body })}
        />
        <EraseButton visits={visits} />
      </ButtonRow>
      <ExportSheet
        visible={selection.isSuccess}
        about={t('ledger.export.about')}
        file={file}
        onClose={selection.reset}
      />
    </>
  );
}
