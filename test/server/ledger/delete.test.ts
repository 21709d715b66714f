import { afterAll, expect, test } from 'vitest';
import { invitesOf } from '../../support/invites';
import { namesInLog, readLog } from '../../support/log';
import { createOffice, type Office } from '../../support/office';
import { startServer } from '../../support/server';
import { listen } from '../../support/socket';

const server = await startServer();
afterAll(server.stop);

async function tablesInUse({ organisation }: Office) {
  const used: string[] = [];
  for (const table of [
    'visits',
    'visit_events',
    'visitors',
    'invites',
  ] as const) {
    const rows = await server.ctx.db
      .selectFrom(table)
      .select('id')
      .where('org_id', '=', organisation.id)
      .execute();
    if (rows.length > 0) used.push(table);
  }
  return used;
}

test('a deleted visit leaves nothing behind, and the apps and the audit trail are told', async () => {
  const office = await createOffice(server);
  const { admin, receptionist } = office;
  const { id } = await office.onSite();
  await server.settle();
  const { socket, heard } = await listen(
    server.url,
    await receptionist.token(),
  );

  await admin.call('deleteVisit', { params: { id } });

  expect(await tablesInUse(office)).toEqual([]);
  expect(await namesInLog(admin, { q: 'okafor' })).toEqual([]);
  expect(await admin.call('getDashboard')).toMatchObject({
    on_site: 0,
    feed: [],
  });
  expect(await admin.refusal('deleteVisit', { params: { id } })).toMatchObject({
    status: 404,
  });
  await expect
    .poll(() => heard.at(-1))
    .toMatchObject({ event: 'visit.changed', visit_id: id });
  socket.close();
  expect(
    await server.ctx.db
      .selectFrom('audit_entries')
      .select(['action', 'subject'])
      .where('actor_id', '=', admin.id)
      .execute(),
  ).toEqual([{ action: 'visit_deleted', subject: { id } }]);
});

test("of two guests with one address, the other's details and code still work", async () => {
  const office = await createOffice(server);
  const { invite, scan, refusedScan } = invitesOf(server, office);
  const email = 'office@kestrel.example';
  const gone = await invite({ visitor: { full_name: 'Mei Tanaka', email } });
  const kept = await invite({ visitor: { full_name: 'Jonas Berg', email } });

  await office.admin.call('deleteVisit', { params: { id: gone.id } });

  expect(await refusedScan(gone.code)).toMatchObject({ code: 'invalid_code' });
  expect((await scan(kept.code)).visitor).toMatchObject({
    full_name: 'Jonas Berg',
    email,
  });
});

test('a series keeps its visitor and code until its last visit goes, even if the last go at once', async () => {
  const office = await createOffice(server);
  const { admin } = office;
  const { invite, scan, day } = invitesOf(server, office);
  const series = await invite({
    repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: day(3) },
  });
  const dates = await readLog(admin, {
    invite_id: series.invite?.id,
    order: 'soonest',
    limit: 3,
  });
  const starts = dates.map(visit => visit.scheduled_start);
  expect(starts).toHaveLength(4);
  expect(starts).toEqual(starts.toSorted());
  const remove = ({ id }) => admin.call('deleteVisit', { params: { id } });

  await remove(dates.pop());
  expect((await scan(series.code)).visitor?.full_name).toBe('Mei Tanaka');

  await Promise.all(dates.map(remove));
  await server.settle();
  expect(await tablesInUse(office)).toEqual([]);
});
