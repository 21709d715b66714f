import {
  PERIODS,
  dateSchema,
  clearable,
  rangeProblems,
} from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ButtonRow } from '../buttons';
import { ChipGroup } from '../choices';
import { DateTimeField } from '../date-inputs';
import { Section } from '../layout';
import { FormSheet } from '../sheets';
import { useSchemaForm } from '../../hooks/forms';
import type { LogFilters } from '../../types/routes/ledger';

type Dates = Pick<LogFilters, 'period' | 'from' | 'to'>;

const rangeSchema = v.object({
  from: clearable(dateSchema),
  to: clearable(dateSchema),
});

interface DatesSheetProps {
  value: Dates;
  onChoose: (dates: Dates) => void;
  onClose: () => void;
}

export function DatesSheet({ value, onChoose, onClose }: DatesSheetProps) {
  const { t } = useTranslation();
  function choose({ period, from, to }: Dates) {
    onClose();
    onChoose({ period, from, to });
  }
  const form = useSchemaForm({
    schema: rangeSchema,
    initialValues: { from: value.from ?? '', to: value.to ?? '' },
    validate: range => rangeProblems(range),
    onSubmit: ({ from, to }) =>
      choose({ from: from ?? undefined, to: to ?? undefined }),
  });

  return (
    <FormSheet
      title={t('ledger.filters.dates')}
      submitLabel={t('ledger.filters.apply')}
      disabled={!form.values.from && !form.values.to}
      form={form}
      onClose={onClose}
    >
      <ChipGroup
        label={t('ledger.filters.dates')}
        choices={(['any', ...PERIODS] as const).map(period => ({
          value: period,
          label: t(`ledger.periods.${period}`),
        }))}
        value={value.period ?? (value.from || value.to ? undefined : 'any')}
        onChange={period => choose(period === 'any' ? {} : { period })}
      />
      <Section title={t('ledger.filters.range')}>
        <ButtonRow minWidth={160}>
          {(['from', 'to'] as const).map(end => (
            <DateTimeField
              key={end}
              mode="date"
              label={t(`ledger.filters.${end}`)}
              value={form.values[end]}
              error={form.errorAt(end)}
              onChange={date => form.setValue(end, date)}
            />
          ))}
        </ButtonRow>
      </Section>
    </FormSheet>
  );
}
