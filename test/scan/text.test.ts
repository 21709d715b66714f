import { describe, expect, test } from 'vitest';
import { detailsToFill, readDocument } from '../../src/services/scan';
import { readLines } from './read';
import { samplesOf } from './samples/samples';

describe('a business card', () => {
  test.each([
    ['E-mail:lferrer @ albaida.es', 'lferrer@albaida.es'],
    ['lferrer@albaida com', 'lferrer@albaida.com'],
    ['Email.lferrer@albaida. co. uk', 'lferrer@albaida.co.uk'],
    ['iferrer@gmaii.corn', 'lferrer@gmail.com'],
    ['info@albaida.es | lferrer@albaida.es', 'lferrer@albaida.es'],
    ['Follow us @albaida', undefined],
  ])('reads the address in %j', (line, email) => {
    expect(readLines('Lucia Ferrer', 'Site Manager', line).details.email).toBe(
      email,
    );
  });

  test.each([
    ['Fax: 020 7946 0001, 020 7946 0002', undefined],
    ['Tel/Fax: 020 7946 0001', '020 7946 0001'],
    ['VAT No. 123456789', undefined],
    ['Fairhaven, WA 98225-4089', undefined],
    ['Telefon 089 / 55 50 12', '089 55 50 12'],
    ['0532 555 01 23 0212 555 01 24', '0532 555 01 23'],
    ['Pune - 411 005. 020-25550123 (4 Lines)', '020-25550123'],
  ])('reads the number in %j', (line, phone) => {
    expect(readLines('Lucia Ferrer', 'Site Manager', line).details.phone).toBe(
      phone,
    );
  });

  test.each([
    ["DR. ANNE-MARIE O'NEILL", "Anne-Marie O'Neill"],
    ['PIETER VAN DER MOLEN', 'Pieter van der Molen'],
    ['Robert J. McKay III', 'Robert J. McKay III'],
    ['Bs Leonard DeVito ee', 'Leonard DeVito'],
    ['Nguyen Van An', 'Nguyen Van An'],
    ['Мария Иванова', 'Мария Иванова'],
  ])('writes the name in %j as its owner would', (line, name) => {
    expect(
      readLines(line, 'Site Manager', '020 7946 0001').details.full_name,
    ).toBe(name);
  });

  test.each([1, -1])(
    'reads the same when its boxes lie sideways (%i)',
    turn => {
      for (const { lines, reading } of samplesOf('cards')) {
        const turned = lines.map(({ text, box }) => ({
          text,
          box: {
            left: turn > 0 ? 700 - box.top - box.height : box.top,
            top: turn > 0 ? box.left : 1100 - box.left - box.width,
            width: box.height,
            height: box.width,
          },
        }));
        expect(readDocument({ lines: turned, barcodes: [] })).toEqual(reading);
      }
    },
  );

  test("is no licence for saying 'driving licence'", () => {
    expect(
      readLines(
        'Pass First Driving School',
        'Get your driving licence fast',
        'Kate Amos',
        'kate@passfirst.example',
      ).details,
    ).toEqual({
      full_name: 'Kate Amos',
      company: 'Pass First Driving School',
      email: 'kate@passfirst.example',
    });
  });
});

describe('a licence', () => {
  test('reads labels that ran into their values', () => {
    expect(
      readLines(
        'DRIVER LICENSE',
        'DLD4829173',
        'LNVANDERMEER',
        'FNMARISOL',
        'DOB 08/31/1987',
      ).details,
    ).toEqual({
      full_name: 'Marisol Vandermeer',
      id_number: 'D4829173',
    });
  });

  test('gives no name rather than half of one', () => {
    expect(
      readLines(
        'DRIVER LICENSE',
        'DL D4829173',
        'LN VANDERMEER',
        'DOB 08/31/1987',
      ).details,
    ).toEqual({ id_number: 'D4829173' });
  });
});

test.each([
  [[]],
  [['TOTAL 14.50', 'Thank you for shopping', '12.03.2026 14:22']],
  [['Emergency Exit', 'Keep Clear']],
  [['ee ae', 'Wm Mh', 'Nae Sree', '~~ i']],
])('%j is no card', lines => {
  expect(readLines(...lines).details).toEqual({});
});

test('fills only the empty fields that the form has', () => {
  const scanned = {
    full_name: 'Amara Okafor',
    company: 'Brightwater',
    id_number: 'D4829173',
  };
  const fields = [
    { ocr_key: 'full_name' },
    { ocr_key: 'company' },
    { ocr_key: 'email' },
  ] as const;
  expect(
    detailsToFill(scanned, [...fields], { full_name: 'Ama', company: ' ' }),
  ).toEqual({ company: 'Brightwater' });
});
