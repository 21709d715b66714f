import {
  DAY,
  fold,
  localDate,
  seesVisit,
  type Visit,
} from '@anteroom/contract';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { addBareVisits, named, namesInLog, readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(() => server.stop());

describe('search', async () => {
  const { admin, addPerson, walkIn } = await createOffice(server);
  const sam = await addPerson('host', 'Sam Oséi');
  await walkIn({ ...named('Mei Tanaka', 'Kestrel Labs'), host_id: sam.id });
  await walkIn(named('Ann Smith-Jones', '100% Juice'));
  await walkIn(named('Dev', 'snake_case\\co'));
  for (const name of ["Aoife O'Neill", 'José Müller', 'Łukasz', '欧阳李明']) {
    await walkIn(named(name));
  }

  test.each([
    ['O’Neill', "Aoife O'Neill"],
    ['muller JOSE', 'José Müller'],
    ['lukasz', 'Łukasz'],
    ['李明', '欧阳李明'],
    ['阳', '欧阳李明'],
    ['%', 'Ann Smith-Jones'],
    ['_', 'Dev'],
    ['\\', 'Dev'],
    ['an jo', 'Ann Smith-Jones'],
    ['strel', 'Mei Tanaka'],
    ['osei', 'Mei Tanaka'],
    ['sam labs mei', 'Mei Tanaka'],
  ])('%s finds %s', async (q, name) => {
    expect(await namesInLog(admin, { q })).toEqual([name]);
  });

  test.each(['ak', 'm_i', 'mei fischer', 'tanakes'])(
    '%s finds no one',
    async q => {
      expect(await namesInLog(admin, { q })).toEqual([]);
    },
  );
});

test('a corrected name is found, and the old one is not', async () => {
  const { admin, walkIn } = await createOffice(server);
  const { id } = await walkIn(named('Jonas Burg'));
  await admin.call('correctVisit', {
    params: { id },
    body: named('Jonas Berg'),
  });

  expect(await namesInLog(admin, { q: 'berg' })).toEqual(['Jonas Berg']);
  expect(await namesInLog(admin, { q: 'burg' })).toEqual([]);
});

test('words shared between a visitor and their host are found deep in the log', async () => {
  const office = await createOffice(server);
  const sam = await office.addPerson('host', 'Sam Osei');
  // Among fewer staff, his name would be too widespread to be looked up.
  for (let nth = 0; nth < 6; nth++)
    await office.addPerson('host', `Pat ${nth}`);
  await office.walkIn({ ...named('Mei Tanaka'), host_id: sam.id });
  await office.walkIn(named('Mei Osei'));
  await office.walkIn(named('Mei Berg'));
  await addBareVisits(server, office, 5_000);

  expect(await namesInLog(office.admin, { q: 'osei mei' })).toEqual([
    'Mei Osei',
    'Mei Tanaka',
  ]);
  expect(await namesInLog(office.admin, { q: 'sam' })).toEqual(['Mei Tanaka']);
});

test('a name that many hosts bear still has to match, deep in the log', async () => {
  const office = await createOffice(server);
  const [osei, berg] = await Promise.all(
    ['Kim Osei', 'Kim Berg', 'Kim Das'].map(name =>
      office.addPerson('host', name),
    ),
  );
  const sam = await office.addPerson('host', 'Sam Osei');
  for (const [name, host] of [
    ['Ann Osei', berg],
    ['Bo Osei', office.host],
    ['Cy Rossi', osei],
    ['Di Rossi', sam],
    ['Ed Kim', sam],
    ['Fay Kim', office.host],
    ['Kim Osei', office.host],
  ] as const) {
    await office.walkIn({ ...named(name), host_id: host.id });
  }
  await addBareVisits(server, office, 5_000);

  expect(await namesInLog(office.admin, { q: 'kim osei' })).toEqual([
    'Kim Osei',
    'Ed Kim',
    'Cy Rossi',
    'Ann Osei',
  ]);
});

test('a search under each filter finds a match behind thousands of visits that pass the filter', async () => {
  const office = await createOffice(server);
  const { admin, host, location } = office;
  const { id, created_at } = await office.walkIn(named('Mei Tanaka'));
  await admin.call('cancelVisit', { params: { id }, body: {} });
  await addBareVisits(server, office, 5_000);

  const day = localDate(created_at, location.timezone);
  for (const filter of [
    { status: 'cancelled' },
    { location_id: location.id },
    { host_id: host.id },
    { from: day, to: day },
  ]) {
    for (const reader of [admin, host]) {
      expect(await namesInLog(reader, { q: 'mei', ...filter })).toEqual([
        'Mei Tanaka',
      ]);
    }
  }
});

test('a match is found behind many names that only hold its fragments', async () => {
  const office = await createOffice(server);
  await office.walkIn(named('Maro'));
  for (let nth = 0; nth < 60; nth++) {
    server.clock.advance(DAY);
    await office.walkIn(named('Omar Caro'));
  }
  await addBareVisits(server, office, 5_000);

  expect(await namesInLog(office.admin, { q: 'maro', limit: 1 })).toEqual([
    'Maro',
  ]);
});

test('every match is found, wherever it lies in a log of any length', async () => {
  const office = await createOffice(server);
  const names: string[] = [];
  for (let nth = 0; nth < 16; nth++) {
    names.unshift(`Mei Tanaka ${nth}`);
    await office.walkIn(named(names[0]));
    await addBareVisits(server, office, 700);
    // Ever more often, so that the pace of the latest misleads about the earlier ones.
    server.clock.advance(Math.round((400 * DAY) / 2 ** nth));
    for (const limit of [3, 50]) {
      const query = { q: 'tanaka', limit };
      expect(await namesInLog(office.admin, query)).toEqual(names);
    }
  }
});

/** The rule, written apart from the server's: any part, but one or two Latin letters only where a word starts. */
const plainlyMatches = (query: string, text: string) =>
  fold(query)
    .split(' ')
    .every(word =>
      /^[a-z].?$/u.test(word)
        ? new RegExp(`(?<![a-z])${word}`).test(fold(text))
        : fold(text).includes(word),
    );

test('encrypted search gives exactly what a plain search gives', async () => {
  const seed = 20270108;
  // Few letters, so that many names hold a word's trigrams without holding the word.
  const unit = fc.constantFrom(...'aaaAáébbbßł-李𠮷');
  const word = (maxLength: number) =>
    fc.string({ unit, minLength: 1, maxLength });
  const words = (maxLength: number) =>
    fc
      .array(word(maxLength), { minLength: 1, maxLength: 2 })
      .map(all => all.join(' '));

  const office = await createOffice(server);
  const hosts = await Promise.all(
    fc
      .sample(words(4), { seed, numRuns: 4 })
      .map(name => office.addPerson('host', name)),
  );
  const host = fc.constantFrom(...hosts.map(each => each.id));
  const people = fc.sample(fc.tuple(words(10), words(10), host, fc.nat(300)), {
    seed,
    numRuns: 60,
  });
  const visits: Visit[] = [];
  for (const [name, company, host_id, between] of people) {
    server.clock.advance(11 * DAY);
    // Most lie too deep to be found without the index, some of them in recent months and some before.
    const busy = hosts.find(each => each.id === host_id)!;
    await addBareVisits(server, { ...office, host: busy }, between);
    visits.unshift(await office.walkIn({ ...named(name, company), host_id }));
  }

  let found = 0;
  await fc.assert(
    fc.asyncProperty(
      words(5),
      fc.option(host, { nil: undefined, freq: 2 }),
      fc.integer({ min: 4, max: 40 }),
      fc.constantFrom(office.admin, office.receptionist, hosts[0]),
      fc.option(fc.nat(10), { nil: undefined, freq: 2 }),
      async (q, host_id, limit, reader, latest) => {
        const range =
          latest === undefined ? visits : visits.slice(latest, latest + 30);
        const [from, to] = [range.at(-1), range[0]].map(visit =>
          latest === undefined
            ? undefined
            : localDate(visit.created_at, visit.location.timezone),
        );
        const expected = range.filter(
          visit =>
            seesVisit(reader, visit) &&
            (!host_id || visit.host_id === host_id) &&
            plainlyMatches(
              q,
              `${visit.visitor?.full_name} ${visit.visitor?.company} ${visit.host.full_name}`,
            ),
        );
        // These leave out the bare visits, but not so that an index could skip them.
        const status = 'pending,checked_out';
        const query = { q, host_id, from, to, limit, status };
        const actual = await readLog(reader, query);
        expect(actual.map(visit => visit.id)).toEqual(
          expected.map(visit => visit.id),
        );
        found += actual.length;
      },
    ),
    { seed, numRuns: 150 },
  );
  expect(found).toBeGreaterThan(100);
});
