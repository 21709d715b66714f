import { STAFF_COLUMNS, type ListColumn } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { SelectField } from '../../components/inputs';
import { Sheet } from '../../components/sheets';
import { Text } from '../../components/text';

interface ColumnsSheetProps {
  columns: ListColumn[];
  onChoose: (keys: ListColumn['key'][]) => void;
  onClose: () => void;
}

export function ColumnsSheet({
  columns,
  onChoose,
  onClose,
}: ColumnsSheetProps) {
  const { t } = useTranslation();
  const [keys, setKeys] = useState(columns.map(column => column.key));
  const choices = [
    ...STAFF_COLUMNS.map(value => ({
      value,
      label: t(`imports.keys.${value}`),
    })),
    { value: null, label: t('imports.columns.ignore') },
  ];

  /** A meaning moves to the column that it is given to. */
  const assign = (at: number, key: ListColumn['key']) =>
    setKeys(
      keys.map(other => (other === key ? null : other)).fill(key, at, at + 1),
    );

  function finish() {
    onClose();
    if (columns.some((column, at) => column.key !== keys[at])) onChoose(keys);
  }

  return (
    <Sheet
      visible
      title={t('imports.columns.title')}
      onClose={finish}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <Text color="muted">{t('imports.columns.help')}</Text>
      {columns.map(({ heading, example }, at) => (
        <SelectField
          key={at}
          label={heading || t('imports.columns.numbered', { number: at + 1 })}
          help={example && t('imports.columns.example', { example })}
          choices={choices}
          value={keys[at]}
          onChange={key => assign(at, key)}
        />
      ))}
    </Sheet>
  );
}
