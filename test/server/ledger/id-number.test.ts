import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);

test('a whole ID number takes an administrator and their password, and is recorded', async () => {
  const { admin, receptionist, host, walkIn } = await createOffice(server);
  const { id } = await walkIn({
    visitor: { full_name: 'Mei Tanaka', id_number: 'X99104821' },
  });
  const asking = (password: string) => ({ params: { id }, body: { password } });
  const recorded = () =>
    server.ctx.db
      .selectFrom('audit_entries')
      .select(['actor_id', 'subject'])
      .where('action', '=', 'id_revealed')
      .execute();

  const lists = await Promise.all(
    [admin, receptionist, host].map(person => person.call('listVisits')),
  );
  expect(lists.map(({ items }) => items[0].visitor?.id_number)).toEqual([
    '•••• 4821',
    '•••• 4821',
    null,
  ]);
  expect(
    await receptionist.refusal('revealIdNumber', asking(receptionist.password)),
  ).toMatchObject({ status: 403 });
  expect(
    await admin.refusal('revealIdNumber', asking('not the password')),
  ).toMatchObject({ code: 'wrong_password' });
  expect(await recorded()).toEqual([]);

  expect(await admin.call('revealIdNumber', asking(admin.password))).toEqual({
    id_number: 'X99104821',
  });
  expect(await recorded()).toEqual([{ actor_id: admin.id, subject: { id } }]);
});
