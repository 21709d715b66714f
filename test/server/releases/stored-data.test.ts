import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Postgrator from 'postgrator';
import { afterAll, expect, test } from 'vitest';
import { USER_COLUMNS } from '../../../server/src/features/accounts/users';
import { connectDatabase } from '../../../server/src/platform/database';
import { createLogger } from '../../../server/src/platform/logger';
import { readLog } from '../../support/log';
import { actAs } from '../../support/office';
import { startServer } from '../../support/server';

async function restore(url) {
  const { pool, close } = await connectDatabase(url, createLogger('error'));
  await new Postgrator({
    driver: 'pg',
    migrationPattern: 'server/migrations/*.sql',
    execQuery: query => pool.query(query),
  }).migrate('010');
  // With the release's own checksums, an edit to one of its migrations stops the start.
  await pool.query('delete from schemaversion');
  await pool.query(readFileSync(new URL('1.0.0.sql', import.meta.url), 'utf8'));
  await close();
}

const secretKey = createHash('sha256').update('1.0.0').digest();
const server = await startServer({ restore, settings: { secretKey } });
afterAll(server.stop);
server.clock.set('2031-03-04T10:00:00Z');
const admin = actAs(
  server,
  await server.ctx.db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('role', '=', 'admin')
    .executeTakeFirstOrThrow(),
);

test('visits that 1.0.0 stored are found, and open whole', async () => {
  const [{ id }] = await readLog(admin, { q: 'muller ar' });
  const visit = await admin.call('getVisit', { params: { id } });
  expect(visit).toMatchObject({
    status: 'checked_in',
    purpose: 'Audit',
    visitor: {
      full_name: 'Zoë Müller',
      company: 'Arcus',
      email: 'zoe@arcus.example',
      phone: '+447700900123',
      id_number: '•••• 4821',
    },
    fields: [{ label: 'Site rules', text: 'No photos' }],
  });
  expect(Object.values(visit.answers)).toEqual([{ drawing: 'M1 1L9 9' }]);
  expect(await readLog(admin, { q: '明' })).toMatchObject([
    { rejected_reason: 'Not today' },
  ]);
  const query = { q: 'zoe@arcus.example' };
  expect((await admin.call('findPersonalData', { query })).items).toMatchObject(
    [{ id }],
  );
});

test('a signature that 1.0.0 stored is exported, and outlasts a correction', async () => {
  const query = { q: 'muller', format: 'csv' };
  const [{ id, answers }] = await readLog(admin, { q: query.q });
  const exported = async () =>
    (await admin.send('exportVisits', { query })).text();
  expect(await exported()).toContain(',Signed');

  const params = { id };
  await admin.call('correctVisit', { params, body: { purpose: 'Audit' } });
  expect(Object.values(answers)).toEqual([{ drawing: 'M1 1L9 9' }]);
  expect((await admin.call('getVisit', { params })).answers).toEqual(answers);
  expect(await exported()).toContain(',Signed');
});

test('a code that 1.0.0 mailed still admits its guest', async () => {
  const body = {
    code: 'vms:8jF6quK7do2XSIxFtXv2IZyiVj2w9OCd',
    location_id: admin.location_ids[0],
  };
  expect(await admin.call('checkInByCode', { body })).toMatchObject({
    status: 'checked_in',
    visitor: { full_name: 'Mei Tanaka' },
  });
});

test('the watchlist of 1.0.0 still holds a visitor', async () => {
  const body = {
    location_id: admin.location_ids[0],
    host_id: admin.id,
    visitor: { full_name: 'Victor Crane' },
  };
  expect((await admin.call('registerWalkIn', { body })).held).toBe(true);
});
