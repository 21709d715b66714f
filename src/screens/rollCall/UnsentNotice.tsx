import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback';
import { useConnection } from '../../hooks/connection';
import { useServices, useWatched } from '../../hooks/services';
import { errorText } from '../../services/api';
import { isRefusal } from '../../services/roll-call';
import { RefusedNotice } from './RefusedNotice';

/** Offline, the screen's own banner says as much. */
export function UnsentNotice() {
  const { t } = useTranslation();
  const { rollCalls } = useServices();
  const failure = useWatched(rollCalls.failure);
  if (useConnection() === 'offline' || !failure) return null;
  const reason = errorText(failure);
  if (isRefusal(failure)) return <RefusedNotice reason={reason} />;

  return (
    <Notice
      tone="warning"
      message={t('rollCall.unsent', { reason })}
      action={{ label: t('common.retry'), onPress: rollCalls.send }}
    />
  );
}
