import { afterAll, expect, test } from 'vitest';
import { dumpRows } from '../../support/dump';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import { LISTED, watchlistOf } from '../../support/watchlist';

const server = await startServer();
afterAll(server.stop);

test('the list is paged in order of name, and searched by alias too', async () => {
  const office = await createOffice(server);
  const { list } = watchlistOf(office);
  await list({ full_name: 'Zoë Adler' });
  await list({ full_name: 'Émile Roux', aliases: ['Milo Red'] });
  await list({ full_name: 'ann Lee' });
  async function read(query: object) {
    const page = await office.admin.call('listWatchlist', { query });
    const names = page.items.map(entry => entry.full_name);
    return { names, cursor: page.next_cursor };
  }

  const { names, cursor } = await read({ limit: 2 });
  expect(names).toEqual(['ann Lee', 'Émile Roux']);
  expect(await read({ cursor })).toEqual({
    names: ['Zoë Adler'],
    cursor: null,
  });
  expect((await read({ q: 'milo' })).names).toEqual(['Émile Roux']);
});

test('an entry is stored encrypted, and its ID number is masked, kept and cleared', async () => {
  const office = await createOffice(server);
  const { id } = await watchlistOf(office).list({
    aliases: ['Milo Red'],
    email: 'milo@example.com',
    id_number: 'X99104821',
  });
  const dump = (await dumpRows(server.ctx.db)).join();
  for (const secret of ['Marlowe', 'Milo', 'milo@', 'X99104821', 'Trespass']) {
    expect(dump).not.toContain(secret);
    expect(dump).not.toContain(Buffer.from(secret).toString('hex'));
  }

  async function change(id_number?: null) {
    const entry = await office.admin.call('changeWatchlistEntry', {
      params: { id },
      body: { full_name: LISTED, reason: 'Court order', id_number },
    });
    return entry.id_number;
  }
  expect(await change()).toBe('•••• 4821');
  expect(await change(null)).toBeNull();
});

test('an entry that could match no one, or gives no reason, is refused', async () => {
  const { admin } = await createOffice(server);
  const { fields } = await admin.refusal('addToWatchlist', {
    body: {
      full_name: '???',
      aliases: Array(21).fill('Milo'),
      id_number: '-',
      reason: ' ',
    },
  });
  expect(fields).toEqual({
    full_name: 'no_letters',
    aliases: 'too_many:20',
    id_number: 'no_letters',
    reason: 'required',
  });
});
