import { DAY } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { passTime } from '../../support/alerts';
import { dumpRows } from '../../support/dump';
import { readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);

const FIRST = { drawing: 'M12 34L56 78' };
const SECOND = { drawing: 'M87 65L43 21' };

async function signedWalkIn() {
  const { admin, location, walkIn } = await createOffice(server);
  const toSign = { type: 'signature-acknowledge', text: 'No photos' };
  const form = await admin.call('saveForm', {
    params: { id: location.id },
    body: {
      items: [
        { ...toSign, label: 'Rules' },
        { ...toSign, label: 'Safety' },
        { type: 'text', label: 'Plate' },
      ],
    },
  });
  const [rules, safety, plate] = form.items.map(field => field.id);
  const answers = { [rules]: FIRST, [safety]: SECOND, [plate]: 'KT19' };
  const params = { id: (await walkIn({ answers })).id };
  return {
    admin,
    location,
    params,
    answers,
    rules,
    safety,
    plate,
    stored: async () => (await admin.call('getVisit', { params })).answers,
  };
}

test.each([
  ['correctVisit', { purpose: 'Audit' }],
  ['decideVisit', { decision: 'reject', reason: 'Not today' }],
  ['cancelVisit', { note: 'Left' }],
])('%s keeps the drawings', async (name, body) => {
  const { admin, params, answers, stored } = await signedWalkIn();
  await admin.call(name, { params, body });
  expect(await stored()).toEqual(answers);
});

test('a drawing can be redrawn, typed over or cleared, and the other stays', async () => {
  const { admin, params, rules, safety, plate, stored } = await signedWalkIn();
  const rest = { [safety]: SECOND, [plate]: 'KT19' };
  for (const answer of [{ drawing: 'M0 0' }, 'Amara Okafor', FIRST, null]) {
    const body = { answers: { [rules]: answer } };
    await admin.call('correctVisit', { params, body });
    expect(await stored()).toEqual({ ...rest, [rules]: answer ?? undefined });
  }
});

test.each([{}, { q: 'amara' }])(
  'a list of %j has the drawings, unless it omits the answers',
  async query => {
    const { admin, answers } = await signedWalkIn();
    const [visit] = await readLog(admin, query);
    expect(visit.answers).toEqual(answers);
    expect(await readLog(admin, { ...query, omit: 'answers' })).toEqual([
      { ...visit, answers: {} },
    ]);
  },
);

test('a dump shows no drawing, and a purge leaves no ciphertext of one', async () => {
  const { admin, location, params, stored } = await signedWalkIn();
  const dump = async () => (await dumpRows(server.ctx.db, admin.org_id)).join();
  expect(await dump()).not.toContain(FIRST.drawing);
  expect(await dump()).not.toContain(
    Buffer.from(FIRST.drawing).toString('hex'),
  );

  await admin.call('cancelVisit', { params, body: {} });
  await passTime(server, 4 * DAY);
  await admin.call('setRetention', {
    params: { id: location.id },
    body: { days: 2 },
  });
  await server.sweep();

  expect(await stored()).toEqual({});
  expect(await dump()).not.toContain('\\x');
});
