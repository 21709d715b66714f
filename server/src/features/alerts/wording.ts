import { isAboutGroup, wordedAs, type Alert } from '@anteroom/contract';
import moment from 'moment-timezone';
import { KINDS } from './kinds';
import type { Choice } from './link';
import type { Addressed } from './read';
import { WORDS } from './words';

type Fact = [label: string, value: string | null | undefined];

// Intl only words the time. Its timezone data may be older than moment's, by which the app shows it.
const wordTime = (instant: string, timezone: string, locale: string) =>
  moment.tz(instant, timezone).utc(true).toDate().toLocaleString(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone: 'UTC',
  });

/** What an alert's mail and its page both say, in its reader's language. */
export function wordAlert(
  { kind, visit, user }: Addressed,
  group: Alert['group'],
) {
  const words = WORDS[user.language];
  const topic = wordedAs({ kind, visit, group });
  const { visitor, location, host } = visit;
  const arrivedAt =
    visit.source === 'walk_in' ? visit.created_at : visit.checked_in_at;
  const arrival =
    arrivedAt && wordTime(arrivedAt, location.timezone, words.locale);
  const facts: Fact[] = [
    [words.facts.note, visit.cancel_note],
    [
      isAboutGroup(topic) ? words.facts.latest : words.facts.visitor,
      visitor?.full_name,
    ],
    [words.facts.company, visitor?.company],
    [words.facts.purpose, visit.purpose],
    [words.facts.host, KINDS[kind].to === 'admins' ? host.full_name : null],
    [words.facts.arrived, arrival],
  ];
  return {
    words,
    labelOf: (choice: Choice) =>
      words.choices[topic === 'group_overdue' ? 'all_left' : choice],
    headline: words.headlines[topic]({
      visitor: visitor?.full_name ?? '',
      location: location.name,
      host: host.full_name,
      arrived: group?.arrived ?? 0,
      guests: group?.guests ?? 0,
      overdue: group?.overdue ?? 0,
    }),
    advice: words.advice[topic],
    // A roll call is about all of a host's guests, of whom this visit is one.
    facts: kind === 'roll_call' ? [] : facts.filter(([, value]) => value),
  };
}
