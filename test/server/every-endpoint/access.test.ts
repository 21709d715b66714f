import { randomUUID } from 'node:crypto';
import { MINUTE } from '@anteroom/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { EVERY_ENDPOINT, createBusyOffice } from '../../support/busy-office';
import { createClient } from '../../support/client';
import { dumpRows } from '../../support/dump';
import { exampleRequest } from '../../support/examples';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
const ours = await createBusyOffice(server);
const theirs = await createBusyOffice(server);

// Let their alerts run out, so that any later change to their rows is our doing.
for (let round = 0; round < 3; round++) {
  server.clock.advance(3 * MINUTE);
  await server.sweep();
  await server.settle();
}
const theirRows = () => dumpRows(server.ctx.db, theirs.organisation.id);
const untouched = await theirRows();

describe.each(EVERY_ENDPOINT)('%s', (name, endpoint) => {
  const { access } = endpoint;
  const request = () => exampleRequest(endpoint, ours.idFor);

  async function outcome(client) {
    const response = await client.send(name, request());
    expect(response.status).toBeLessThan(500);
    return response.ok ? 'done' : (await response.json()).code;
  }

  test('signed out', async () => {
    for (const token of [undefined, async () => 'not.a.token']) {
      const code = await outcome(createClient(server.url, token));
      expect(code === 'unauthenticated' && access !== 'anyone').toBe(
        access !== 'anyone',
      );
    }
  });

  test.each(['admin', 'receptionist', 'host'])('as %s', async role => {
    const isBarred = Array.isArray(access) && !access.includes(role);
    // The example names the host, which only an administrator may do for another.
    const own = key => (/host/.test(key) ? ours[role].id : ours.idFor(key));
    const response = await ours[role].send(name, exampleRequest(endpoint, own));
    expect(response.status).toBeLessThan(500);
    const { code } = response.ok ? {} : await response.json();
    expect(code === 'forbidden').toBe(isBarred);
  });

  test('as another organisation', async () => {
    async function attempt(given) {
      const response = await ours.admin.send(name, given);
      const text = await response.text();
      const sent = JSON.stringify(given);
      expect(response.status).toBeLessThan(500);
      expect(
        [theirs.organisation.id, ...theirs.ids].filter(
          id => text.includes(id) && !sent.includes(id),
        ),
      ).toEqual([]);
      return response.status;
    }
    const at = (id, idFor) =>
      exampleRequest(endpoint, key =>
        key in (endpoint.params?.entries ?? {}) ? id : idFor(key),
      );

    // Their ids in the address read as ids that do not exist.
    const absent = await attempt(at(randomUUID(), ours.idFor));
    for (const id of endpoint.params ? theirs.ids : []) {
      expect(await attempt(at(id, ours.idFor))).toBe(absent);
    }

    // Their ids in the query or body, one kind at a time.
    const targets =
      endpoint.params && endpoint.body ? ours.ids : [randomUUID()];
    for (const kind of [/location/, /visit/, /^(?!.*(location|visit))/]) {
      const mixed = key => (kind.test(key) ? theirs : ours).idFor(key);
      for (const id of targets) {
        const given = at(id, mixed);
        if (theirs.ids.some(each => JSON.stringify(given).includes(each)))
          await attempt(given);
      }
    }

    expect(await theirRows()).toEqual(untouched);
    const ourRows = (
      await dumpRows(server.ctx.db, ours.organisation.id)
    ).join();
    expect(theirs.ids.filter(id => ourRows.includes(id))).toEqual([]);
  });
});

test('only the ways in to an account are open to anyone', () => {
  const open = EVERY_ENDPOINT.filter(([, { access }]) => access === 'anyone');
  expect(
    open
      .filter(([, { path }]) => !path.startsWith('/auth/'))
      .map(([name]) => name),
  ).toEqual([]);
});

test('managing, the dashboard, exports and deletes are for administrators', () => {
  const managing = EVERY_ENDPOINT.filter(
    ([, { method, path }]) =>
      /^\/(staff|dashboard|export|watchlist|audit)/.test(path) ||
      (/^\/locations(\/\{id\}(\/form)?)?$/.test(path) && method !== 'GET') ||
      (path.startsWith('/visits') && method === 'DELETE'),
  );
  expect(managing.length).toBeGreaterThan(10);
  expect(
    managing
      .filter(([, { access }]) => String(access) !== 'admin')
      .map(([name]) => name),
  ).toEqual([]);
});

test('/openapi.json describes every endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const [name, { method, path }] of EVERY_ENDPOINT) {
    expect(paths[path][method.toLowerCase()].operationId).toBe(name);
  }
  expect(
    paths['/visits'].post.requestBody.content['application/json'].schema
      .required,
  ).toEqual(['location_id', 'host_id', 'visitor']);
});
