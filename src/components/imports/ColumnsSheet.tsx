import type { ColumnKey, ListColumn } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { SelectField } from '../inputs';
import { Sheet } from '../sheets';
import { Text } from '../text';

interface ColumnsSheetProps {
  columns: ListColumn[];
  /** What a column of this list can hold. */
  meanings: readonly ColumnKey[];
  onChoose: (keys: ListColumn['key'][]) => void;
  onClose: () => void;
}

export function ColumnsSheet({
  columns,
  meanings,
  onChoose,
  onClose,
}: ColumnsSheetProps) {
  const { t } = useTranslation();
  const [keys, setKeys] = useState(columns.map(column => column.key));
  const choices = [
    ...meanings.map(value => ({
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
