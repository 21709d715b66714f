import { createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { PushMessage } from '@anteroom/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { systemClock } from '../../../server/src/platform/clock';
import { createGatewaySender } from '../../../server/src/platform/push';
import { deliveriesOf } from '../../support/alerts';
import { createClient } from '../../support/client';
import { createOffice, type Office } from '../../support/office';
import { startServer, type TestServer } from '../../support/server';

const secret = randomBytes(16).toString('hex');
let posts: { headers: IncomingHttpHeaders; body: string }[];
let failures = 0;
const gateway = createServer(async (request, response) => {
  posts.push({ headers: request.headers, body: await text(request) });
  response.writeHead(failures-- > 0 ? 503 : 204).end();
});

let server: TestServer;
let office: Office;
beforeAll(async () => {
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const { port } = gateway.address() as AddressInfo;
  server = await startServer({
    push: createGatewaySender(`http://127.0.0.1:${port}`, secret, systemClock),
  });
});
beforeEach(async () => {
  posts = [];
  office = await createOffice(server);
});
afterAll(async () => {
  await server.stop();
  gateway.close();
});

const messages = () => posts.map(({ body }) => JSON.parse(body) as PushMessage);
const phone = { body: { address: 'phone-1' } };

test('a post is signed, and carries ids and nothing personal', async () => {
  await office.host.call('registerPushDevice', phone);
  const { id } = await office.walkIn();
  await server.settle();
  expect(messages()).toEqual([
    {
      type: 'raised',
      kind: 'waiting',
      alert_id: expect.any(String),
      round: 1,
      user_id: office.host.id,
      visit_id: id,
      subject_id: id,
      devices: ['phone-1'],
    },
  ]);
  for (const { headers, body } of posts) {
    const signed = `${headers['x-anteroom-timestamp']}.${body}`;
    expect(headers['x-anteroom-signature']).toBe(
      `sha256=${createHmac('sha256', secret).update(signed).digest('hex')}`,
    );
  }
});

test('a failed post is tried again, and a decision is posted too', async () => {
  await office.host.call('registerPushDevice', phone);
  failures = 1;
  const { id } = await office.walkIn();
  await expect.poll(() => deliveriesOf(office.admin, id)).toContain('push');

  await office.admin.call('decideVisit', {
    params: { id },
    body: { decision: 'accept' },
  });
  await server.settle();
  expect(messages().map(({ type }) => type)).toEqual([
    'raised',
    'raised',
    'cleared',
  ]);
});

test('signing out removes the device, and the desk is not told of a push to no one', async () => {
  const { email, password } = office.host;
  const { access_token, refresh_token } = await createClient(server.url).call(
    'signIn',
    { body: { email, password } },
  );
  const device = createClient(server.url, async () => access_token);
  await device.call('registerPushDevice', phone);
  expect((await office.host.call('getMe')).push_registered).toBe(true);
  await device.call('signOut', { body: { refresh_token } });
  expect((await office.host.call('getMe')).push_registered).toBe(false);

  const { id } = await office.walkIn();
  await server.settle();
  expect(messages()).toMatchObject([{ devices: [] }]);
  expect(await deliveriesOf(office.admin, id)).not.toContain('push');
});
