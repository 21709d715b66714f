import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback';
import { useConnection } from '../../hooks/connection';
import { useServices, useWatched } from '../../hooks/services';
import { errorText } from '../../services/api';

/** Offline, the screen's own banner says as much. */
export function UnsentNotice() {
  const { t } = useTranslation();
  const { rollCalls } = useServices();
  const failure = useWatched(rollCalls.failure);
  if (useConnection() === 'offline' || !failure) return null;

  return (
    <Notice
      tone="warning"
      message={t('rollCall.unsent', { reason: errorText(failure) })}
      action={{ label: t('common.retry'), onPress: rollCalls.send }}
    />
  );
}
