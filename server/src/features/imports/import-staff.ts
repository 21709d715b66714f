import {
  LIST_LIMITS,
  STAFF_COLUMNS,
  fold,
  type ImportOutcome,
  type StaffImportRow,
} from '@anteroom/contract';
import type { FastifyRequest } from 'fastify';
import { anyOf, inBatches, type Db } from '../../platform/database';
import { recordAudit } from '../audit/record';
import type { Context, Member } from '../context';
import type { Handler } from '../feature';
import { holdOpenLocation, locationsOf } from '../locations/find';
import { lockStaff, readmit } from '../staff/access';
import { sendInvitations } from '../staff/invite';
import { selectStaff } from '../staff/read';
import { listPeople, type Listed } from './list-people';
import type { Match } from './match-columns';
import { planStaff } from './plan-staff';
import { readUpload } from './read-upload';

const readStaffFile = async (request: FastifyRequest, chosen?: Match) =>
  listPeople(await readUpload(request, LIST_LIMITS.staff), {
    keys: STAFF_COLUMNS,
    mostPeople: LIST_LIMITS.staff,
    chosen,
  });

async function planFor(
  db: Db,
  orgId: string,
  people: Listed[],
  locationId?: string,
) {
  if (locationId) await holdOpenLocation(db, orgId, locationId);
  const staff = await selectStaff(db, orgId)
    .orderBy('users.search_name')
    .execute();
  const locations = await locationsOf(db, orgId);
  return planStaff(people, { staff, locations }, locationId);
}

async function saveRows(
  ctx: Context,
  trx: Db,
  admin: Member,
  rows: StaffImportRow[],
) {
  const { org_id, language } = admin;
  const created_at = ctx.clock.now();
  for (const batch of inBatches(rows)) {
    await trx
      .insertInto('users')
      .values(
        batch.map(({ email, full_name, phone, role, location_ids }) => ({
          org_id,
          email,
          full_name,
          search_name: fold(full_name),
          phone,
          role,
          location_ids,
          language,
          created_at,
        })),
      )
      .onConflict(row =>
        row.columns(['org_id', 'email']).doUpdateSet(({ ref }) => ({
          full_name: ref('excluded.full_name'),
          search_name: ref('excluded.search_name'),
          phone: ref('excluded.phone'),
          role: ref('excluded.role'),
          location_ids: ref('excluded.location_ids'),
        })),
      )
      .execute();
  }
}

async function idsOf(trx: Db, orgId: string, emails: string[]) {
  const people = await trx
    .selectFrom('users')
    .select('id')
    .where('org_id', '=', orgId)
    .where('email', '=', anyOf(emails))
    .execute();
  return people.map(person => person.id);
}

export const previewStaffImport: Handler<'previewStaffImport'> = async (
  ctx,
  { caller, query, request },
) => {
  const { columns, people } = await readStaffFile(request, query.columns);
  const plan = await planFor(ctx.db, caller.org_id, people, query.location_id);
  return { columns, ...plan, uninvited: plan.uninvited.length };
};

export const importStaff: Handler<'importStaff'> = async (
  ctx,
  { caller, query, request },
) => {
  const { people } = await readStaffFile(request, query.columns);
  const { org_id } = caller;
  return ctx.db.transaction().execute(async trx => {
    await lockStaff(trx, org_id);
    const plan = await planFor(trx, org_id, people, query.location_id);
    const rowsTo = (outcome: ImportOutcome) =>
      plan.rows.filter(row => row.outcome === outcome);
    const added = rowsTo('add');
    const changed = rowsTo('change');
    const invited = query.invitations === 'now' ? plan.uninvited : [];

    await saveRows(ctx, trx, caller, [...added, ...changed]);
    await readmit(
      trx,
      await idsOf(
        trx,
        org_id,
        changed.map(row => row.email),
      ),
    );
    await sendInvitations(ctx, trx, await idsOf(trx, org_id, invited));
    const count = added.length + changed.length;
    if (count + invited.length > 0) {
      await recordAudit(ctx, trx, caller, 'staff_imported', { count });
    }
    return {
      added: added.length,
      changed: changed.length,
      skipped: rowsTo('skip').length,
      invited: invited.length,
    };
  });
};
