import {
  headcount,
  type ListedPerson,
  type RollCall,
} from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import type { Report } from '../../services/roll-call';
import { dotted } from '../../utils/dotted';

export function useRollCallWords() {
  const { t } = useTranslation();
  const dates = useDates();

  const moment = (at: string, zone: string) =>
    `${dates.fullDay(at, zone)}, ${dates.time(at, zone)}`;

  const name = (person: ListedPerson) =>
    person.full_name ?? t('common.visit.removed');

  function standing({ added, status }: ListedPerson) {
    if (added) return t('rollCall.person.added');
    if (status === 'pending') return t('rollCall.person.waiting');
    return status && status !== 'checked_in' && t(`common.status.${status}`);
  }

  const details = (person: ListedPerson) =>
    dotted(
      standing(person),
      person.company,
      person.phone,
      person.host_name &&
        t('rollCall.person.hostedBy', { name: person.host_name }),
    );

  const hostSays = ({ whereabouts, note }: ListedPerson) =>
    dotted(whereabouts && t(`rollCall.hostSays.${whereabouts}`), note);

  const marking = ({ safe_at, marked_by }: ListedPerson, zone: string) =>
    safe_at &&
    t('rollCall.person.markedBy', {
      time: dates.time(safe_at, zone),
      name: marked_by,
    });

  function facts({
    location,
    started_at,
    started_by,
    ended_at,
    ended_by,
  }: RollCall) {
    const step = (at: string | null, by: string | null) =>
      dotted(
        at && moment(at, location.timezone),
        by ? t('common.visit.by', { name: by }) : t('rollCall.report.lapsed'),
      );
    return [
      {
        label: t('rollCall.report.started'),
        value: step(started_at, started_by),
      },
      { label: t('rollCall.report.ended'), value: step(ended_at, ended_by) },
    ];
  }

  function report(rollCall: RollCall): Report {
    const { location, people } = rollCall;
    const section = (title: string, safe: boolean) => ({
      title,
      people: people
        .filter(person => !!person.safe_at === safe)
        .map(person => ({
          name: name(person),
          details: details(person),
          outcome: dotted(marking(person, location.timezone), hostSays(person)),
        })),
    });
    return {
      title: t('rollCall.at', { location: location.name }),
      summary: t('rollCall.count', headcount(people)),
      facts: facts(rollCall),
      footnote: t('rollCall.noStaff'),
      sections: [
        section(t('rollCall.report.missing'), false),
        section(t('rollCall.list.safe'), true),
      ].filter(each => each.people.length > 0),
    };
  }

  return { moment, name, details, hostSays, marking, facts, report };
}
