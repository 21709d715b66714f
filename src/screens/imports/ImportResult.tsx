import type { Reply } from '@anteroom/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRows } from '../../components/cards';
import { EmptyState } from '../../components/feedback';

const COUNTS = ['added', 'changed', 'skipped', 'invited'] as const;

interface ImportResultProps {
  result: Reply<'importStaff'>;
}

export function ImportResult({ result }: ImportResultProps) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('imports.result.title')}
          message={t('imports.result.message')}
        />
      </View>
      <DetailRows
        rows={COUNTS.map(count => ({
          label: t(`imports.result.${count}`),
          value: String(result[count]),
        }))}
      />
    </>
  );
}
