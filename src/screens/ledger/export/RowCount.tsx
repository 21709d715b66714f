import { EXPORT_ROW_LIMIT, type Reply } from '@anteroom/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback';
import { Text } from '../../../components/text';
import { errorText } from '../../../services/api';

interface RowCountProps {
  query: UseQueryResult<Reply<'countExport'>>;
}

export function RowCount({ query: { data, error, refetch } }: RowCountProps) {
  const { t } = useTranslation();
  if (error && !data) {
    return (
      <Notice
        tone="danger"
        message={errorText(error)}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  }
  if (data?.count === 0) {
    return <Notice tone="warning" message={t('ledger.export.none')} />;
  }
  if (data && data.count > EXPORT_ROW_LIMIT) {
    return (
      <Notice
        tone="danger"
        message={t('ledger.export.tooMany', {
          total: data.count,
          limit: EXPORT_ROW_LIMIT,
        })}
      />
    );
  }
  return (
    <Text aria-live="polite" color="muted" centered>
      {data ? t('ledger.export.count', data) : t('ledger.export.counting')}
    </Text>
  );
}
