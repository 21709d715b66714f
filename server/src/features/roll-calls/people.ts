import { fold, type ListedPerson, type VisitStatus } from '@anteroom/contract';
import type { InferResult } from 'kysely';
import type { Cipher } from '../../platform/crypto';
import type { Db } from '../../platform/database';
import type { StoredDetails } from '../visits/visitors';

/** On site, or waiting in the lobby. */
export const PRESENT: readonly VisitStatus[] = ['pending', 'checked_in'];

const VISIT_COLUMNS = [
  'visits.status',
  'visits.visitor_id',
  'visitors.details_encrypted',
  'host.full_name as host_name',
  'host.phone as host_phone',
] as const;

export const selectPresent = (db: Db) =>
  db
    .selectFrom('visits')
    .innerJoin('visitors', 'visitors.id', 'visits.visitor_id')
    .innerJoin('users as host', 'host.id', 'visits.host_id')
    .select(['visits.id', 'visits.location_id', ...VISIT_COLUMNS])
    .where('visits.status', 'in', PRESENT);

export const selectListed = (db: Db, rollCallId: string) =>
  db
    .selectFrom('roll_call_people as people')
    .leftJoin('visits', join =>
      join.onRef('visits.id', '=', 'people.id').on('people.added', '=', false),
    )
    .leftJoin('visitors', 'visitors.id', 'visits.visitor_id')
    .leftJoin('users as host', 'host.id', 'visits.host_id')
    .leftJoin('users as marker', 'marker.id', 'people.marked_by')
    .select([
      'people.id',
      'people.added',
      'people.name_encrypted',
      'people.safe',
      'people.marked_at',
      'marker.full_name as marked_by',
      'people.whereabouts',
      'people.note_encrypted',
      ...VISIT_COLUMNS,
    ])
    .where('people.roll_call_id', '=', rollCallId)
    .orderBy('people.id');

type PersonRow = { id: string } & Partial<
  InferResult<ReturnType<typeof selectListed>>[number]
>;

export const boundToName = (personId: string) => `${personId}:roll-call-name`;
export const boundToNote = (personId: string) => `${personId}:roll-call-note`;

function openPerson(cipher: Cipher, row: PersonRow): ListedPerson {
  const open = <Value>(boundTo?: string | null, sealed?: Buffer | null) =>
    boundTo && sealed ? cipher.open<Value>(boundTo, sealed) : null;
  const visitor = open<StoredDetails>(row.visitor_id, row.details_encrypted);
  const mark = row.safe ? row : undefined;
  return {
    id: row.id,
    full_name:
      visitor?.full_name ??
      open<string>(boundToName(row.id), row.name_encrypted),
    company: visitor?.company ?? null,
    phone: visitor?.phone ?? null,
    host_name: row.host_name ?? null,
    host_phone: row.host_phone ?? null,
    added: row.added ?? false,
    status: row.status ?? null,
    safe_at: mark?.marked_at?.toISOString() ?? null,
    marked_by: mark?.marked_by ?? null,
    whereabouts: row.whereabouts ?? null,
    note: visitor && open<string>(boundToNote(row.id), row.note_encrypted),
  };
}

/** In order of name, so that no phone has to sort a long list. */
export const openPeople = (cipher: Cipher, rows: PersonRow[]) =>
  rows
    .map(row => openPerson(cipher, row))
    .map(person => ({ person, key: fold(person.full_name ?? '') }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ person }) => person);
