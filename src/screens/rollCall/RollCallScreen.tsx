import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DockedBanners } from '../../components/alerts';
import { IconButton } from '../../components/buttons';
import { InnerHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import { QueryState } from '../../components/queries';
import { useIsLargeText } from '../../hooks/layout';
import { useRollCall } from '../../hooks/roll-call';
import { isPressing } from '../../services/alerts';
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
  const isLargeText = useIsLargeText();
  const [adding, setAdding] = useState(false);
  const { data } = query;
  const Footer = data?.ended_at ? ReportActions : EndRollCall;
  // In large text it would leave the list no room, were it to stay in place.
  const standing = data && (
    <>
      <UnsentNotice />
      <Headcount people={data.people} />
    </>
  );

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
      {!data && <UnsentNotice />}
      <QueryState query={query}>
        {rollCall => (
          <>
            {!isLargeText && standing}
            <PeopleList rollCall={rollCall} lead={isLargeText && standing} />
            {!rollCall.ended_at && (
              <DockedBanners
                only={alert =>
                  isPressing(alert) && alert.subject_id !== rollCall.id
                }
              />
            )}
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
