import type { ListedPerson, Mark, RollCall, Roster } from '@anteroom/contract';

/** Something done on this device that the server has not confirmed: a mark, an end, or else a start. */
export interface Step {
  key: string;
  rollCallId: string;
  locationId: string;
  startedAt: string;
  mark?: Mark;
  endedAt?: string;
}

export const isKnownAs = (rollCall: RollCall, id: string) =>
  rollCall.id === id || rollCall.start_ids.includes(id);

const addedPerson = (id: string, full_name: string): ListedPerson => ({
  id,
  full_name,
  added: true,
  company: null,
  phone: null,
  host_name: null,
  host_phone: null,
  status: null,
  safe_at: null,
  marked_by: null,
  whereabouts: null,
  note: null,
});

/** The roll call as it will be once the server has these steps. */
export function withSteps(
  rollCall: RollCall,
  steps: readonly Step[],
  myName: string,
): RollCall {
  const own = steps.filter(step => isKnownAs(rollCall, step.rollCallId));
  if (own.length === 0) return rollCall;

  const people = new Map(rollCall.people.map(person => [person.id, person]));
  for (const { person_id: id, full_name, safe, at } of own.flatMap(
    step => step.mark ?? [],
  )) {
    const person = people.get(id) ?? (full_name && addedPerson(id, full_name));
    if (person) {
      people.set(id, {
        ...person,
        safe_at: safe ? at : null,
        marked_by: safe ? myName : null,
      });
    }
  }
  const endedAt = own.find(step => step.endedAt)?.endedAt;
  return {
    ...rollCall,
    ...(endedAt &&
      !rollCall.ended_at && { ended_at: endedAt, ended_by: myName }),
    people: [...people.values()],
  };
}

/** The roll calls that were started here and that the server has yet to hear of. */
export const unsentRollCalls = (
  steps: readonly Step[],
  known: readonly RollCall[],
  rosters: readonly Roster[],
  myName: string,
): RollCall[] =>
  steps
    .filter(step => !step.mark && !step.endedAt)
    .filter(
      step => !known.some(rollCall => isKnownAs(rollCall, step.rollCallId)),
    )
    .flatMap(step =>
      rosters
        .filter(roster => roster.location.id === step.locationId)
        .map(roster => ({
          ...roster,
          id: step.rollCallId,
          start_ids: [],
          started_at: step.startedAt,
          started_by: myName,
          ended_at: null,
          ended_by: null,
        })),
    );
