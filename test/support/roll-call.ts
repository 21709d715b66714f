import { randomUUID } from 'node:crypto';
import type { Input, Mark, RollCall } from '@anteroom/contract';
import type { Office, Person } from './office';
import type { TestServer } from './server';

/** A device that starts a roll call now, and tells the server only on `sync`. */
export function startOnDevice(
  server: TestServer,
  office: Office,
  person: Person,
  { id = randomUUID() as string, clockError = 0 } = {},
) {
  const now = () =>
    new Date(server.clock.now().getTime() + clockError).toISOString();
  const started_at = now();
  const marks: Mark[] = [];
  let ended_at: string | undefined;

  function aMomentLater() {
    server.clock.advance(10_000);
    return now();
  }

  const request = (): Input<'syncRollCall'> => ({
    params: { id: office.location.id },
    body: { id, started_at, marks, ended_at, sent_at: now() },
  });

  return {
    id,
    request,
    mark: (person_id: string, safe = true) =>
      marks.push({ person_id, safe, at: aMomentLater() }),
    add: (full_name: string, person_id: string = randomUUID()) =>
      marks.push({ person_id, full_name, safe: true, at: aMomentLater() }),
    end: () => (ended_at = aMomentLater()),
    sync: () => person.call('syncRollCall', request()),
  };
}

export const namesOn = ({ people }: Pick<RollCall, 'people'>) =>
  people.map(person => person.full_name).sort();

export const safeOn = ({ people }: RollCall) =>
  namesOn({ people: people.filter(person => person.safe_at) });
