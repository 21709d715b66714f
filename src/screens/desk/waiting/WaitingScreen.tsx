import { useTranslation } from 'react-i18next';
import { PrintBadge } from '../../../components/badges';
import { Button, ButtonRow } from '../../../components/buttons';
import { Card } from '../../../components/cards';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { Timeline } from '../../../components/visits';
import { useWatchedVisit } from '../../../hooks/desk';
import type { ScreenProps } from '../../../types/routes';
import { CallHostButton } from './CallHostButton';
import { Outcome } from './Outcome';
import { RejectionReason } from './RejectionReason';
import { WaitingChoices } from './WaitingChoices';

export function WaitingScreen({ route, navigation }: ScreenProps<'Waiting'>) {
  const { t } = useTranslation();
  const query = useWatchedVisit(route.params.id);
  const { data } = query;
  const isOver = !!data && data.status !== 'pending';
  return (
    <Screen
      header={
        <InnerHeader
          title={t(
            isOver || data?.held ? 'desk.waiting.over' : 'desk.waiting.title',
          )}
        />
      }
      footer={
        <ButtonRow minWidth={200}>
          <Button
            label={t('desk.waiting.next')}
            onPress={() => navigation.navigate('Desk')}
          />
          {data?.status === 'checked_in' && <PrintBadge visit={data} />}
          {data && !isOver && !data.held && <CallHostButton host={data.host} />}
        </ButtonRow>
      }
    >
      <QueryState query={query}>
        {visit => (
          <>
            <Outcome visit={visit} />
            {!!visit.rejected_reason && (
              <RejectionReason key={visit.id} reason={visit.rejected_reason} />
            )}
            <Card>
              <Timeline visit={visit} />
            </Card>
            {!isOver && <WaitingChoices visit={visit} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
