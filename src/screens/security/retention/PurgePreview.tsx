import type { Reply } from '@anteroom/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback';
import { errorText } from '../../../services/api';

interface PurgePreviewProps {
  query: UseQueryResult<Reply<'previewRetention'>>;
}

export function PurgePreview({ query }: PurgePreviewProps) {
  const { t } = useTranslation();
  const count = query.data?.count;
  if (count) {
    const message = t('security.retention.due', { count });
    return <Notice tone="warning" message={message} />;
  }
  if (count === 0) return <Notice message={t('security.retention.noneDue')} />;
  return query.error ? (
    <Notice
      tone="danger"
      message={errorText(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  ) : (
    <Notice tone="neutral" message={t('ledger.export.counting')} />
  );
}
