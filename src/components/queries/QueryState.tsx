import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/connection';
import { errorText } from '../../services/api';
import { EmptyState, LoadingState } from '../feedback';
import { SavedAt } from './SavedAt';

interface QueryStateProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    dataUpdatedAt: number;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or says why there is none yet. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useConnection() === 'offline';
  const retry = { label: t('common.retry'), onPress: () => query.refetch() };

  if (query.data !== undefined) {
    return (
      <>
        {(isOffline || !!query.error) && <SavedAt at={query.dataUpdatedAt} />}
        {children(query.data)}
      </>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.states.offline')}
        message={t('common.states.offlineHelp')}
        action={retry}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.states.failed')}
        message={errorText(query.error)}
        action={retry}
      />
    );
  }
  return <LoadingState />;
}
