import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { install, type Installation } from '../../support/installation';

const RELEASE = 'out/releases/upgrade';
const NEXT = String(readdirSync('server/migrations').length + 1).padStart(
  3,
  '0',
);
/** With this file, the folder is the next release. A running process has read its own already. */
const NEXT_MIGRATION = `${RELEASE}/migrations/${NEXT}.do.floors.sql`;
const ADD_FLOOR =
  'alter table visits add column floor integer not null default 3;';

let site: Installation;
beforeAll(async () => {
  rmSync(NEXT_MIGRATION, { force: true });
  site = await install(RELEASE);
});
afterAll(() => site.remove());

async function expectRefusal(command: [string, ...string[]], words: string) {
  const { code, stdout, stderr } = await site.run(command);
  expect([code, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(new RegExp(`^.*${words}.*\\n$`));
}

test('an upgrade migrates whole or not at all, under a running process, and has no way back', async () => {
  const { office, rowsOf } = site;
  const params = { id: (await office.walkIn()).id };
  await site.setup.halt();
  const recover: [string, ...string[]] = [
    'manage.js',
    'recover-admin',
    office.host.email,
  ];
  const onOld = await (await site.start()).signIn(office.admin);

  writeFileSync(NEXT_MIGRATION, `${ADD_FLOOR} select 1 / 0;`);
  await Promise.all([
    expectRefusal(['main.js'], 'division by zero'),
    expectRefusal(recover, 'has not run on the database yet'),
  ]);

  // Had the failed try left its column behind, this one would fail too.
  writeFileSync(NEXT_MIGRATION, ADD_FLOOR);
  const onNew = await (await site.start()).signIn(office.admin);
  await onOld.call('decideVisit', { params, body: { decision: 'accept' } });
  expect(await onNew.call('getVisit', { params })).toMatchObject({
    status: 'checked_in',
    visitor: { full_name: 'Amara Okafor' },
  });
  expect(await rowsOf('select floor from visits')).toEqual([{ floor: 3 }]);

  writeFileSync(NEXT_MIGRATION, ADD_FLOOR.replace('3', '4'));
  await expectRefusal(['main.js'], `Migration ${NEXT} differs`);

  rmSync(NEXT_MIGRATION);
  await Promise.all([
    expectRefusal(['main.js'], 'newer release'),
    expectRefusal(recover, 'newer release'),
  ]);
});
