import {
  cityOf,
  clockTime,
  endsNextDay,
  localDate,
  slotOf,
  startingAt,
  type LocalWindow,
  type Visit,
} from '@anteroom/contract';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import type { SchemaForm } from '../../hooks/forms';
import { useDevice } from '../../hooks/services';
import { wordProblem } from '../../i18n';
import { ButtonRow } from '../buttons';
import { DateTimeField } from '../date-inputs';
import { Notice } from '../feedback';
import { Revealable } from '../layout';

interface WindowFieldsProps {
  form: Pick<
    SchemaForm<LocalWindow>,
    'values' | 'problems' | 'errorAt' | 'refAt' | 'setValue'
  >;
  location: Visit['location'];
}

export function WindowFields({ form, location }: WindowFieldsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const ownZone = useDevice().locale.timezone();
  const { values } = form;

  function field(path: keyof LocalWindow) {
    const label = t(`invites.window.${path}`);
    const problem = form.problems[path];
    return {
      label,
      value: values[path],
      // A picked value is complete, so its problem need not wait for the submit.
      error: problem ? wordProblem(problem, label) : form.errorAt(path, label),
      onChange: (value: string) => form.setValue(path, value),
    };
  }

  const begins = slotOf(values, location.timezone).value?.scheduled_start;
  const isElsewhere = begins && clockTime(begins, ownZone) !== values.start;

  return (
    <>
      <Revealable ref={form.refAt('date')}>
        <DateTimeField
          mode="date"
          minimum={localDate(new Date(), location.timezone)}
          {...field('date')}
        />
      </Revealable>
      <ButtonRow>
        <Revealable ref={form.refAt('start')}>
          <DateTimeField
            mode="time"
            {...field('start')}
            onChange={start => {
              form.setValue('start', start);
              form.setValue('end', startingAt(values, start).end);
            }}
          />
        </Revealable>
        <Revealable ref={form.refAt('end')}>
          <DateTimeField
            mode="time"
            hint={endsNextDay(values) ? t('invites.window.nextDay') : undefined}
            {...field('end')}
          />
        </Revealable>
      </ButtonRow>
      <Notice
        icon={Globe}
        message={
          isElsewhere &&
          t('invites.window.otherZone', {
            location: location.name,
            zone: cityOf(location.timezone),
            time: dates.when(begins, ownZone),
          })
        }
      />
    </>
  );
}
