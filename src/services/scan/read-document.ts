import { VISITOR_KEYS, visitorInputSchema } from '@anteroom/contract';
import * as v from 'valibot';
import type { Recognition } from '../../device';
import { readContactCode } from './barcodes/contact-code';
import { readLicenceBarcode } from './barcodes/licence-barcode';
import { readLicenceTracks } from './barcodes/licence-tracks';
import { readCard } from './card/read-card';
import { readBadge } from './front/read-badge';
import { readFront } from './front/read-front';
import type { Reading, ScannedDetails } from './reading';
import { wordsOf } from './text/fold';
import { layOut, type Line } from './text/layout';
import { nameCase } from './text/name-case';
import { readZone } from './zone/read-zone';

// More than the largest QR code holds.
const MAX_CODE_LENGTH = 8000;

const readBarcode = (code: string) =>
  readContactCode(code) ?? readLicenceBarcode(code) ?? readLicenceTracks(code);

/** Takes each detail from the first reading that has one the form would accept. */
function merge(readings: (Reading | undefined)[]): Reading {
  const details: ScannedDetails = {};
  for (const field of VISITOR_KEYS) {
    const value = readings
      .map(reading => wordsOf(reading?.details[field] ?? '').join(' '))
      .find(text => text && v.is(visitorInputSchema.entries[field], text));
    if (value) {
      details[field] = field === 'full_name' ? nameCase(value) : value;
    }
  }
  return {
    details,
    expiresOn: readings.find(reading => reading?.expiresOn)?.expiresOn,
  };
}

function readText(lines: Line[]): (Reading | undefined)[] {
  const official = [readZone(lines), readFront(lines)];
  return official.some(Boolean)
    ? official
    : [readBadge(lines) ?? readCard(lines)];
}

/** A visitor's details from whatever document was recognised: exact sources first, then the text. */
export function readDocument({ lines, barcodes }: Recognition): Reading {
  const exact = merge(
    barcodes.map(code => readBarcode(code.slice(0, MAX_CODE_LENGTH))),
  );
  // The small print around a licence's barcode is its issuer's, not its holder's.
  return exact.details.id_number || exact.expiresOn
    ? exact
    : merge([exact, ...readText(layOut(lines))]);
}
