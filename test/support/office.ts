import { randomBytes } from 'node:crypto';
import { MINUTE, fold, type Input, type Role } from '@anteroom/contract';
import { insertOrganisation } from '../../server/src/features/accounts/organisations';
import { hashPassword } from '../../server/src/features/accounts/passwords';
import { startSession } from '../../server/src/features/accounts/sessions';
import { USER_COLUMNS } from '../../server/src/features/accounts/users';
import type { Member } from '../../server/src/features/context';
import { insertLocation } from '../../server/src/features/locations/insert';
import { createClient } from './client';
import type { Served } from './served';

const password = randomBytes(12).toString('hex');
const passwordHash = hashPassword(password);

/** A member of staff with an API client, who stays signed in however far the clock is moved. */
export function actAs(server: Served, user: Member) {
  let session: { since: number; token: Promise<string> } | undefined;
  function token() {
    const now = server.clock.now().getTime();
    if (!session || now - session.since > 10 * MINUTE) {
      const tokens = startSession(server.ctx, server.ctx.db, user);
      session = { since: now, token: tokens.then(t => t.access_token) };
    }
    return session.token;
  }
  return { ...user, password, token, ...createClient(server.url, token) };
}

export type Person = ReturnType<typeof actAs>;

/** An organisation of its own, with one location and one person in each role. */
export async function createOffice(
  server: Served,
  { timezone = 'Europe/London' } = {},
) {
  const organisation = await insertOrganisation(
    server.ctx,
    server.ctx.db,
    'Northwind',
  );
  const location = await insertLocation(
    server.ctx.db,
    { org_id: organisation.id, name: 'HQ', timezone },
    'en',
  );
  return staffOffice(server, organisation, location);
}

/** Adds one person in each role to a location. */
export async function staffOffice(
  server: Served,
  organisation: Awaited<ReturnType<typeof insertOrganisation>>,
  location: Awaited<ReturnType<typeof insertLocation>>,
) {
  const org_id = organisation.id;

  const addLocation = (name: string, timezone = location.timezone) =>
    insertLocation(server.ctx.db, { org_id, name, timezone }, 'en');

  async function addPerson(
    role: Role,
    full_name: string,
    location_ids = [location.id],
  ) {
    const user = await server.ctx.db
      .insertInto('users')
      .values({
        org_id,
        role,
        full_name,
        search_name: fold(full_name),
        email: `${role}.${randomBytes(4).toString('hex')}@northwind.example`,
        phone: '+442079460123',
        location_ids,
        password_hash: await passwordHash,
        created_at: server.clock.now(),
      })
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
    return actAs(server, { ...user, org_id });
  }

  const admin = await addPerson('admin', 'Alex Kovac');
  const receptionist = await addPerson('receptionist', 'Rosa Ortiz');
  const host = await addPerson('host', 'Lena Fischer');

  type WalkIn = Input<'registerWalkIn'>['body'];
  const walkInBody = (body: Partial<WalkIn> = {}): WalkIn => ({
    location_id: location.id,
    host_id: host.id,
    purpose: 'Meeting',
    visitor: { full_name: 'Amara Okafor', company: 'Brightwater Legal' },
    ...body,
  });

  /** A pending visit. The administrator registers it where the receptionist does not work. */
  function walkIn(given?: Partial<WalkIn>) {
    const body = walkInBody(given);
    const desk = body.location_id === location.id ? receptionist : admin;
    return desk.call('registerWalkIn', { body });
  }

  async function onSite(given?: Partial<WalkIn>) {
    const { id, host_id } = await walkIn(given);
    return (host_id === host.id ? host : admin).call('decideVisit', {
      params: { id },
      body: { decision: 'accept' },
    });
  }

  return {
    organisation,
    location,
    admin,
    receptionist,
    host,
    addLocation,
    addPerson,
    walkInBody,
    walkIn,
    onSite,
  };
}

export type Office = Awaited<ReturnType<typeof createOffice>>;
