import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons';
import { InnerHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import { QueryState } from '../../components/queries';
import { useRollCall } from '../../hooks/roll-call';
import type { ScreenProps } from '../../types/routes';
import { AddNameSheet } from './AddNameSheet';
import { EndRollCall } from './EndRollCall';
import { Headcount } from './Headcount';
import { PeopleList } from './PeopleList';
import { ReportActions } from './ReportActions';
import { UnsentNotice } from './UnsentNotice';

/** The live list while the roll call lasts, and its report afterwards. */
export function RollCallScreen({ route }: ScreenProps<'RollCall'>) {
  const { t } = useTranslation();
  const query = useRollCall(route.params.id);
  const [adding, setAdding] = useState(false);
  const { data } = query;
  const Footer = data?.ended_at ? ReportActions : EndRollCall;

  return (
    <Screen
      width="list"
      scroll={false}
      offlineMessage={t('rollCall.offline')}
      header={
        <InnerHeader
          title={
            data
              ? t('rollCall.at', { location: data.location.name })
              : t('rollCall.title')
          }
          right={
            data?.ended_at === null && (
              <IconButton
                icon={UserPlus}
                label={t('rollCall.add.title')}
                onPress={() => setAdding(true)}
              />
            )
          }
        />
      }
      footer={data && <Footer rollCall={data} />}
    >
      <UnsentNotice />
      <QueryState query={query}>
        {rollCall => (
          <>
            <Headcount people={rollCall.people} />
            <PeopleList rollCall={rollCall} />
            {adding && (
              <AddNameSheet
                rollCall={rollCall}
                onClose={() => setAdding(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
