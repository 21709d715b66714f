import { VISITOR_KEYS, visitorInputSchema } from '@anteroom/contract';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import type { Recognition } from '../../src/device';
import { readDocument } from '../../src/services/scan';
import { SAMPLE_KINDS, samplesOf } from './samples/samples';

const SEED = 20270108;
// A pattern that backtracks takes minutes on these inputs, so the test's own time limit catches it.
const TIME_LIMIT_MS = 60_000;

const samples = SAMPLE_KINDS.flatMap(samplesOf);
const OPENINGS = [
  '',
  'BEGIN:VCARD\nN;',
  'BEGIN:VCARD\nFN;QUOTED-PRINTABLE:',
  'MECARD:N:',
  '@\nANSI 636014090002DL00410278DL',
  '%BC',
  'P<UTO',
];
const PIECES = [
  'a',
  'A ',
  'Ab ',
  'A.',
  'a@',
  'a.',
  '1',
  '1 ',
  '(',
  '<',
  'K',
  '<K',
  'KS',
  '=C3',
  '\\',
  '"',
  ';',
  '\n',
  '\ud800',
  'ﷺ',
  'Ltd ',
  'Name ',
];

function expectValidReading(recognition: Recognition) {
  const { details } = readDocument(recognition);
  expect(VISITOR_KEYS).toEqual(expect.arrayContaining(Object.keys(details)));
  expect(
    v.safeParse(v.partial(visitorInputSchema), details).issues,
  ).toBeUndefined();
}

const text = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...OPENINGS, ...PIECES),
      fc.constantFrom(
        ...samples.flatMap(sample => sample.lines.map(line => line.text)),
      ),
    ),
    { maxLength: 5 },
  )
  .map(parts => parts.join(''));

const measure = fc.oneof(fc.nat(1000), fc.double());
const box = fc.record({
  top: measure,
  left: measure,
  width: measure,
  height: measure,
});

test(
  'any lines and barcodes give details that the form accepts',
  () => {
    const recognition = fc.record({
      lines: fc.array(fc.record({ text, box }, { requiredKeys: ['text'] }), {
        maxLength: 20,
      }),
      barcodes: fc.array(text, { maxLength: 2 }),
    });
    fc.assert(fc.property(recognition, expectValidReading), {
      seed: SEED,
      numRuns: 300,
    });
  },
  TIME_LIMIT_MS,
);

test(
  'so does any damage to a real document',
  () => {
    const damage = fc.record({
      line: fc.nat(),
      at: fc.nat(44),
      lost: fc.nat(4),
      gained: fc.string({ maxLength: 3 }),
    });
    const property = fc.property(
      fc.constantFrom(...samples),
      fc.array(damage),
      (sample, damages) => {
        const lines = sample.lines.map((line, index) => ({
          ...line,
          text: damages
            .filter(each => each.line % sample.lines.length === index)
            .reduce(
              (left, { at, lost, gained }) =>
                left.slice(0, at) + gained + left.slice(at + lost),
              line.text,
            ),
        }));
        expectValidReading({ lines, barcodes: [] });
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 400 });
  },
  TIME_LIMIT_MS,
);

test.each(PIECES)(
  'a very long run of %j ends',
  piece => {
    const run = piece.repeat(50_000);
    expectValidReading({
      lines: Array(2000).fill({ text: run }),
      barcodes: [],
    });
    for (const opening of OPENINGS) {
      const dates = 'FH48291732NOR8408129F3204153<<<<<<<<<<<<<<06';
      expectValidReading({
        lines: [{ text: `${opening}${piece.repeat(60)}<XY` }, { text: dates }],
        barcodes: [opening + run],
      });
    }
  },
  TIME_LIMIT_MS,
);
