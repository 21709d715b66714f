import { WEEKDAYS, addDays, yearAfter } from '@anteroom/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/choices';
import { DateTimeField } from '../../../components/date-inputs';
import { SelectField } from '../../../components/inputs';
import { Revealable } from '../../../components/layout';
import { useDates } from '../../../hooks/dates';
import type { SchemaForm } from '../../../hooks/forms';
import { wordProblem } from '../../../i18n';
import { space } from '../../../themes';
import { RHYTHMS, type InviteValues, type Rhythm } from './invite-values';

const SUGGESTED_DAYS = 28;
// On a phone the weekend wraps as one.
const WEEK = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];
const A_SUNDAY = '2023-12-31';

interface RepeatFieldsProps {
  form: SchemaForm<InviteValues>;
  /** How many dates the series comes to. */
  dates: number;
}

export function RepeatFields({ form, dates }: RepeatFieldsProps) {
  const { t } = useTranslation();
  const { weekday } = useDates();
  const { date, repeat } = form.values;
  const problem = form.problems['repeat.until'];

  const choose = (rhythm: Rhythm) =>
    form.setValue('repeat', {
      ...repeat,
      rhythm,
      until: repeat.until > date ? repeat.until : addDays(date, SUGGESTED_DAYS),
    });
  const toggle = (day: number) =>
    form.setValue(
      'repeat.weekdays',
      WEEKDAYS.filter(
        each => repeat.weekdays.includes(each) !== (each === day),
      ),
    );

  return (
    <>
      <SelectField
        icon={Repeat}
        label={t('groups.repeat.label')}
        choices={RHYTHMS.map(value => ({
          value,
          label: t(`groups.repeat.rhythms.${value}`),
        }))}
        value={repeat.rhythm}
        onChange={choose}
      />
      {repeat.rhythm === 'weekdays' && (
        <View
          role="group"
          aria-label={t('groups.repeat.rhythms.weekdays')}
          style={styles.days}
        >
          {WEEK.map(days => (
            <View key={days[0]} style={styles.days}>
              {days.map(day => (
                <Chip
                  key={day}
                  role="checkbox"
                  label={weekday(addDays(A_SUNDAY, day))}
                  selected={repeat.weekdays.includes(day)}
                  onPress={() => toggle(day)}
                />
              ))}
            </View>
          ))}
        </View>
      )}
      {repeat.rhythm !== 'once' && (
        <Revealable ref={form.refAt('repeat.until')}>
          <DateTimeField
            mode="date"
            label={t('groups.repeat.until')}
            value={repeat.until}
            minimum={date}
            maximum={yearAfter(date)}
            help={
              dates ? t('groups.repeat.dates', { count: dates }) : undefined
            }
            error={
              problem ? wordProblem(problem) : form.errorAt('repeat.until')
            }
            onChange={until => form.setValue('repeat.until', until)}
          />
        </Revealable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
});
