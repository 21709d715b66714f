import {
  check,
  clockTimeSchema,
  dateSchema,
  localDate,
  type Problems,
  type Visit,
} from '@anteroom/contract';
import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useDates } from '../../hooks/dates';
import { useSchemaForm } from '../../hooks/forms';
import { SegmentedTabs } from '../choices';
import { DateTimeField } from '../date-inputs';
import { Revealable } from '../layout';
import { FormSheet } from '../sheets';
import { Text } from '../text';
import { useVisitWords } from '../visits';

const earlierSchema = v.object({ date: dateSchema, time: clockTimeSchema });

interface Leaving extends v.InferInput<typeof earlierSchema> {
  when: 'earlier' | 'now';
}

interface LeftAtSheetProps {
  visit: Visit;
  /** In place of the question about this one visitor. */
  title?: string;
  onSubmit: (leftAt?: string) => Promise<unknown>;
  onClose: () => void;
}

export function LeftAtSheet({
  visit,
  title,
  onSubmit,
  onClose,
}: LeftAtSheetProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const name = useVisitWords().name(visit);
  const { timezone } = visit.location;
  const arrival = visit.checked_in_at ?? visit.created_at;
  const arrivalDate = localDate(arrival, timezone);
  const instantOf = ({ date, time }: Leaving) =>
    moment.tz(`${date}T${time}`, timezone);

  function problemsOf(leaving: Leaving): Problems | undefined {
    const { problems } = check(earlierSchema, leaving);
    return problems ||
      instantOf(leaving).isBetween(arrival, undefined, 'minute', '[]')
      ? problems
      : { time: 'left_outside_visit' };
  }

  const initialValues: Leaving = {
    when: 'earlier',
    date: arrivalDate,
    time: '',
  };
  const form = useSchemaForm({
    schema: v.unknown(),
    initialValues,
    validate: leaving =>
      leaving.when === 'now' ? undefined : problemsOf(leaving),
    onSubmit: (_, leaving) =>
      // The minute of arrival starts some seconds before the arrival itself.
      onSubmit(
        leaving.when === 'now'
          ? undefined
          : moment.max(instantOf(leaving), moment(arrival)).toISOString(),
      ),
  });

  const fieldOf = (mode: 'date' | 'time') => ({
    mode,
    label: t(`desk.checkout.${mode}`),
    value: form.values[mode],
    error: form.errorAt(mode),
    onChange: (value: string) => form.setValue(mode, value),
  });

  return (
    <FormSheet
      title={title ?? t('desk.checkout.whenLeft', { name })}
      submitLabel={t('desk.checkout.title')}
      form={form}
      onClose={onClose}
    >
      <Text color="muted">
        {t('desk.checkout.arrived', {
          when: dates.when(arrival, timezone),
          location: visit.location.name,
        })}
      </Text>
      <SegmentedTabs
        value={form.values.when}
        onChange={when => form.setValue('when', when)}
        tabs={[
          { value: 'earlier', label: t('desk.checkout.earlier') },
          { value: 'now', label: t('common.time.justNow') },
        ]}
      />
      {form.values.when === 'earlier' && (
        <>
          <DateTimeField
            {...fieldOf('date')}
            minimum={arrivalDate}
            maximum={localDate(new Date(), timezone)}
          />
          <Revealable ref={form.refAt('time')}>
            <DateTimeField {...fieldOf('time')} />
          </Revealable>
        </>
      )}
    </FormSheet>
  );
}
