import type { Location, StaffImportRow } from '@anteroom/contract';
import { changedKeys } from '../edits';
import type { StaffRow } from '../staff/read';
import { createPersonCheck, loneHalfOf } from './check-people';
import { excerpt, type Listed } from './list-people';
import { createLocationReader } from './staff-locations';
import { createRoleReader } from './staff-roles';

interface Organisation {
  staff: StaffRow[];
  locations: Location[];
}

/** Whether a row gives only one half of a known name, with the other's cell empty. */
function isHalfOf(name: string, listed: Listed) {
  const half = loneHalfOf(listed);
  return !listed.full_name && !!half && name.includes(half);
}

/** What a list would do to an organisation's staff. The preview shows it, and the import saves it. */
export function planStaff(
  people: Listed[],
  { staff, locations }: Organisation,
  defaultLocationId?: string,
) {
  const staffByEmail = new Map(staff.map(person => [person.email, person]));
  const checkPerson = createPersonCheck();
  const readRole = createRoleReader(people);
  const readLocations = createLocationReader(locations, defaultLocationId);

  function planRow(listed: Listed): StaffImportRow {
    const { line, email, full_name, phone, problems, usable } =
      checkPerson(listed);
    const known = staffByEmail.get(email);
    const read = {
      role: readRole(listed.role, known?.role),
      locations: readLocations(listed.locations, known?.location_ids),
    };
    const profile = {
      full_name:
        known && isHalfOf(known.full_name, listed)
          ? known.full_name
          : full_name,
      phone: phone ?? known?.phone ?? null,
      role: read.role.value,
      location_ids: read.locations.value,
    };
    const row = { line, email, ...profile, problems, changed: [] };

    if (!usable) return { ...row, outcome: 'skip' };
    if (known && !known.active) {
      problems.push({ field: 'email', problem: 'deactivated', value: email });
      return { ...row, outcome: 'skip' };
    }
    for (const field of ['role', 'locations'] as const) {
      const { problem } = read[field];
      if (problem)
        problems.push({ field, problem, value: excerpt(listed[field]) });
    }
    if (!known) return { ...row, outcome: 'add' };
    const changed = changedKeys<typeof profile>(known, profile);
    return { ...row, changed, outcome: changed.length > 0 ? 'change' : 'same' };
  }

  const rows = people.map(planRow);
  const listedEmails = new Set(rows.map(row => row.email));
  const isUninvited = ({ outcome, email }: StaffImportRow) =>
    outcome === 'add' ||
    (outcome !== 'skip' && staffByEmail.get(email)?.state === 'not_invited');
  return {
    rows,
    uninvited: rows.filter(isUninvited).map(row => row.email),
    missing: staff
      .filter(person => person.active && !listedEmails.has(person.email))
      .map(({ full_name, email }) => ({ full_name, email })),
  };
}
