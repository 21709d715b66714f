// Made-up, model-labelled documents. In the text files beside this one, each is:
//   # what it is
//   = name | company | e-mail | phone | ID number | expiry
//   left,top: size text ¦ size text of the next line down ¦ …
import { readFileSync } from 'node:fs';
import { VISITOR_KEYS } from '@anteroom/contract';
import type { RecognisedLine } from '../../../src/device';
import type { Reading } from '../../../src/services/scan';

export const SAMPLE_KINDS = ['cards', 'fronts', 'zones'];

export type PrintedLine = Required<RecognisedLine>;

export interface Sample {
  title: string;
  lines: PrintedLine[];
  reading: Reading;
}

function linesOf(block: string): PrintedLine[] {
  const [, left, start, rest = ''] = /^(\d+),(\d+): (.*)/.exec(block) ?? [];
  let top = Number(start);
  return rest.split(' ¦ ').map(entry => {
    const height = parseInt(entry, 10);
    const text = entry.replace(/^\d+ /, '');
    const box = {
      left: Number(left),
      top,
      height,
      width: 0.55 * height * text.length,
    };
    top += 1.35 * height;
    return { text, box };
  });
}

function toSample(entry: string): Sample {
  const [title = '', answer = '', ...blocks] = entry.split('\n');
  const values = answer
    .slice(1)
    .split('|')
    .map(value => value.trim());
  const details = VISITOR_KEYS.map((key, index) => [key, values[index]]).filter(
    ([, value]) => value,
  );
  return {
    title: title.slice(2),
    lines: blocks.flatMap(linesOf),
    reading: {
      details: Object.fromEntries(details),
      expiresOn: values[VISITOR_KEYS.length],
    },
  };
}

export const samplesOf = (kind: string) =>
  readFileSync(`test/scan/samples/${kind}.txt`, 'utf8')
    .trim()
    .split('\n\n')
    .map(toSample);
