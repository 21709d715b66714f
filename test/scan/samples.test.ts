import { describe, expect, test } from 'vitest';
import { readDocument } from '../../src/services/scan';
import { SAMPLE_KINDS, samplesOf } from './samples/samples';

describe.each(SAMPLE_KINDS)('%s', kind => {
  test.each(samplesOf(kind))('reads $title', ({ lines, reading }) => {
    expect(readDocument({ lines, barcodes: [] })).toEqual(reading);
  });
});
