import { fold } from '@anteroom/contract';
import { insertOrganisation } from '../../server/src/features/accounts/organisations';
import { hashPassword } from '../../server/src/features/accounts/passwords';
import { USER_COLUMNS } from '../../server/src/features/accounts/users';
import type { Context } from '../../server/src/features/context';
import { insertLocation } from '../../server/src/features/locations/insert';
import type { Db } from '../../server/src/platform/database';
import { PLACES, SAMPLE_PASSWORD, STAFF, addressOf } from './people';
import { addSampleVisits } from './visits';
import { addSampleWatchlist } from './watchlist';

const NAME = 'Halden Instruments';

const SECURE_FIELDS = [
  { label: 'ID number', type: 'text', ocr_key: 'id_number', required: true },
  {
    label: 'Area',
    type: 'select',
    options: ['Offices', 'Clean room', 'Test hall'] as string[],
    required: true,
  },
  { label: 'Vehicle plate', type: 'text', required: false },
  {
    label: 'I have read the safety briefing',
    type: 'checkbox',
    required: true,
  },
  {
    label: 'Confidentiality agreement',
    type: 'signature-acknowledge',
    text: `I will keep confidential all that I see or hear at ${NAME}, take no photographs, and stay with my host.`,
    required: true,
  },
] as const;

async function insertSample(ctx: Context, trx: Db) {
  const { id: org_id } = await insertOrganisation(ctx, trx, NAME);
  const add = (place: (typeof PLACES)[keyof typeof PLACES]) =>
    insertLocation(trx, { ...place, org_id }, 'en');
  const locations = {
    london: await add(PLACES.london),
    newYork: await add(PLACES.newYork),
    lab: await add(PLACES.lab),
  };
  await trx
    .insertInto('form_fields')
    .values(
      SECURE_FIELDS.map((field, at) => ({
        ...field,
        org_id,
        location_id: locations.lab.id,
        position: 4 + at,
      })),
    )
    .execute();

  const password_hash = await hashPassword(SAMPLE_PASSWORD);
  const staff = await trx
    .insertInto('users')
    .values(
      STAFF.map(([full_name, role, places], at) => ({
        org_id,
        full_name,
        search_name: fold(full_name),
        email: addressOf(full_name),
        phone: `+447700900${100 + at}`,
        role,
        location_ids: places.map(place => locations[place].id),
        password_hash,
        created_at: ctx.clock.now(),
      })),
    )
    .returning(USER_COLUMNS)
    .execute();

  await addSampleWatchlist(ctx, trx, org_id);
  await addSampleVisits(
    ctx,
    trx,
    Object.values(locations),
    staff.map(user => ({ ...user, org_id })),
  );
}

/** Adds the sample organisation, unless the database has it already. */
export async function addSampleOrganisation(ctx: Context) {
  const existing = await ctx.db
    .selectFrom('organisations')
    .select('id')
    .where('name', '=', NAME)
    .executeTakeFirst();
  if (!existing)
    await ctx.db.transaction().execute(trx => insertSample(ctx, trx));
}
