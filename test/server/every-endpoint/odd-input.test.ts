import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { EVERY_ENDPOINT, createBusyOffice } from '../../support/busy-office';
import { PARTS, exampleRequest } from '../../support/examples';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
const office = await createBusyOffice(server);

const nested = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const ODD = [
  'a\0b',
  'a\ud83d',
  'x'.repeat(5_000),
  `%_\\'"<b>`,
  '\u0301',
  '',
  '__proto__',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00.000Z',
  '00000000-0000-0000-0000-000000000000',
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e300,
  [],
  {},
  nested(2_000),
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
    seed: 41,
    numRuns: 4,
  }),
];

/** Copies of a value, each with one place in it made odd. */
function* spoil(value, odd) {
  yield odd;
  if (value === null || typeof value !== 'object') return;
  for (const key of Object.keys(value)) {
    for (const inner of spoil(value[key], odd)) {
      yield Object.assign(structuredClone(value), { [key]: inner });
    }
  }
}

/** An address can carry only well-formed text. */
const asText = values =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      value === undefined ? value : String(value).toWellFormed(),
    ]),
  );

function* oddRequests(request) {
  for (const part of PARTS.filter(each => request[each])) {
    for (const odd of ODD) {
      const [whole, ...inner] = spoil(request[part], odd);
      for (const value of part === 'body'
        ? [whole, ...inner]
        : inner.map(asText)) {
        yield { ...request, [part]: value };
      }
    }
  }
}

/** Where in an office's ids the first stands that this endpoint knows. */
async function placeOfTarget(name, endpoint) {
  const { admin, ids, idFor } = await createBusyOffice(server);
  for (const [at, id] of ids.entries()) {
    const request = exampleRequest(endpoint, key =>
      key === 'id' ? id : idFor(key),
    );
    if (![404, 409].includes((await admin.send(name, request)).status))
      return at;
  }
}

test.each(EVERY_ENDPOINT)(
  '%s never answers odd input with a 500',
  async (name, endpoint) => {
    const at =
      endpoint.params && endpoint.body && (await placeOfTarget(name, endpoint));
    const { admin, ids, idFor } =
      at === undefined ? office : await createBusyOffice(server);
    const example = exampleRequest(
      endpoint,
      key => (key === 'id' && ids[at]) || idFor(key),
    );

    const failures = [];
    for (const request of [...oddRequests(example), example]) {
      const response = await admin.send(name, request);
      await response.arrayBuffer();
      if (response.status >= 500)
        failures.push(JSON.stringify(request).slice(0, 400));
    }
    expect(failures).toEqual([]);
  },
);

test.each([
  ['broken JSON', 'application/json', '{"email":'],
  [
    'JSON nested very deep',
    'application/json',
    '['.repeat(400_000) + ']'.repeat(400_000),
  ],
  [
    'a poisoned prototype',
    'application/json',
    '{"__proto__":{"role":"admin"}}',
  ],
  ['XML', 'application/xml', '<login/>'],
  ['multipart without a boundary', 'multipart/form-data', 'x'],
])('a body of %s is bad input', async (_what, type, body) => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(response.status).toBe(400);
  expect((await response.json()).code).toBe('invalid_input');
});
