import type { ReceivedMail } from '../../dev/inbox/inbox';
import type { Person } from './office';
import type { TestServer } from './server';

/** Lets this much time pass, and does all that falls due. */
export async function passTime(server: TestServer, ms: number) {
  server.clock.advance(ms);
  await server.sweep();
  await server.settle();
}

export const alertsOf = async (person: Person) =>
  (await person.call('listAlerts')).items;

export const kindsOf = async (person: Person) =>
  (await alertsOf(person)).map(alert => alert.kind);

/** What a phone, or a tab in use, does once it shows the alerts. */
export async function confirmAlerts(person: Person) {
  for (const { id, round } of await alertsOf(person)) {
    await person.call('confirmAlertShown', { params: { id }, body: { round } });
  }
}

export function linkIn(mail: ReceivedMail | undefined, label: string) {
  const link = mail?.text?.match(new RegExp(`^${label}: (\\S+)$`, 'm'))?.[1];
  if (!link) throw new Error(`The mail has no link named ${label}`);
  return link;
}

/** What got through, as the waiting screen reads it. */
export async function deliveriesOf(desk: Person, id: string) {
  const { events } = await desk.call('getVisit', { params: { id } });
  return events
    .filter(({ type }) => type === 'notified' || type === 'unreachable')
    .map(({ type, channel }) => channel ?? type);
}
