import { randomUUID } from 'node:crypto';
import { VISITOR_KEYS, type VisitorDetails } from '@anteroom/contract';
import type { Cipher } from '../../platform/crypto';
import { anyOf, type Db } from '../../platform/database';

/** What `details_encrypted` holds. Its ID number is the masked one. */
export type StoredDetails = Required<VisitorDetails>;

// The last four of a number that short would be all of it.
export const maskIdNumber = (idNumber: string) =>
  idNumber.length > 4 ? `•••• ${[...idNumber].slice(-4).join('')}` : '••••';

export const storedDetails = (visitor: VisitorDetails): StoredDetails => ({
  full_name: visitor.full_name,
  company: visitor.company ?? null,
  email: visitor.email ?? null,
  phone: visitor.phone ?? null,
  id_number: visitor.id_number ? maskIdNumber(visitor.id_number) : null,
});

export function sealVisitor(
  cipher: Cipher,
  orgId: string,
  visitor: VisitorDetails,
) {
  const id = randomUUID();
  const { id_number } = visitor;
  return {
    id,
    org_id: orgId,
    details_encrypted: cipher.seal(id, storedDetails(visitor)),
    id_number_encrypted: id_number ? cipher.seal(`${id}:id`, id_number) : null,
  };
}

/** A visitor's details with the whole ID number. */
export const openVisitor = (
  cipher: Cipher,
  row: Omit<ReturnType<typeof sealVisitor>, 'org_id' | 'id'> & { id: string },
): StoredDetails => ({
  ...cipher.open<StoredDetails>(row.id, row.details_encrypted),
  id_number:
    row.id_number_encrypted &&
    cipher.open<string>(`${row.id}:id`, row.id_number_encrypted),
});

export async function readVisitor(trx: Db, cipher: Cipher, id: string) {
  const row = await trx
    .selectFrom('visitors')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return openVisitor(cipher, row);
}

export const isSameVisitor = (a: VisitorDetails, b: VisitorDetails) =>
  VISITOR_KEYS.every(key => (a[key] ?? null) === (b[key] ?? null));

/** Removes those of these visitors that no visit uses any more. */
export async function removeUnusedVisitors(trx: Db, ids: string[]) {
  // Without the lock, two transactions that each drop one of a visitor's last visits would both keep the row.
  await trx
    .selectFrom('visitors')
    .select('id')
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
  await trx
    .deleteFrom('visitors')
    .where('id', '=', anyOf(ids))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('visits')
            .select('visits.id')
            .whereRef('visits.visitor_id', '=', 'visitors.id'),
        ),
      ),
    )
    .execute();
}
