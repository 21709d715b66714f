import type { Alert } from '@anteroom/contract';
import { KINDS } from './kinds';
import type { Addressed } from './read';
import { WORDS } from './words';

type Fact = [label: string, value: string | null | undefined];

/** What an alert's mail and its page both say, in its reader's language. */
export function wordAlert(
  { kind, visit, user }: Addressed,
  group: Alert['group'] = null,
) {
  const words = WORDS[user.language];
  const { visitor, location, host } = visit;
  const arrivedAt =
    visit.source === 'walk_in' ? visit.created_at : visit.checked_in_at;
  const arrival =
    arrivedAt &&
    new Date(arrivedAt).toLocaleString(words.locale, {
      dateStyle: 'medium',
      timeStyle: 'short',
      hourCycle: 'h23',
      timeZone: location.timezone,
    });
  const facts: Fact[] = [
    [words.facts.note, visit.cancel_note],
    [group ? words.facts.latest : words.facts.visitor, visitor?.full_name],
    [words.facts.company, visitor?.company],
    [words.facts.purpose, visit.purpose],
    [words.facts.host, KINDS[kind].to === 'admins' ? host.full_name : null],
    [words.facts.arrived, arrival],
  ];
  return {
    words,
    headline: words.headlines[kind]({
      visitor: visitor?.full_name ?? '',
      location: location.name,
      host: host.full_name,
      arrived: group?.arrived ?? 0,
      guests: group?.guests ?? 0,
    }),
    // A roll call is about all of a host's guests, of whom this visit is one.
    facts: kind === 'roll_call' ? [] : facts.filter(([, value]) => value),
  };
}
