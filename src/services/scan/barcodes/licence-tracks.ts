import type { Reading } from '../reading';
import { givenNameFirst } from '../text/name-case';

// The city ends at a caret, or after 13 characters without one.
const NAME_TRACK = /^%[A-Z]{2}(?:[^^]{0,13}\^|[^^]{13})([^^?]{1,80})\^/;
const NUMBER_TRACK = /;6\d{5}(\d{1,13})=\d{12}(\d{0,5})/;

/** The magnetic stripe's layout, which British Columbia also prints as its barcode. */
export function readLicenceTracks(code: string): Reading | undefined {
  const name = NAME_TRACK.exec(code)?.[1];
  const number = NUMBER_TRACK.exec(code);
  if (!name || !number) {
    return undefined;
  }
  return {
    details: {
      full_name: givenNameFirst(name.replace(/\$/g, ',')),
      id_number: number.slice(1).join(''),
    },
  };
}
