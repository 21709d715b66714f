import type { ListColumn } from '@anteroom/contract';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../cards';

interface ColumnsRowProps {
  columns: ListColumn[];
  onPress: () => void;
}

/** Says which details were read from a list. */
export function ColumnsRow({ columns, onPress }: ColumnsRowProps) {
  const { t } = useTranslation();
  const keys = new Set(columns.flatMap(column => column.key ?? []));
  return (
    <IconRow
      icon={Columns3}
      label={t('imports.columns.title')}
      detail={[...keys].map(key => t(`imports.keys.${key}`)).join(', ')}
      value={t('imports.columns.match')}
      valueColor="success"
      onPress={onPress}
    />
  );
}
