import { describe, expect, test } from 'vitest';
import { readDocument } from '../../src/services/scan';
import { readCode } from './read';

const licence = (header: string, ...elements: string[]) =>
  `@\n\u001e\r${header}${elements.join('\n')}\r`;
const CURRENT = 'ANSI 636014090002DL00410278ZC03190008DL';

describe('a licence barcode', () => {
  test.each([
    [
      'a current one',
      licence(
        CURRENT,
        'DAQD4829173',
        'DCSMCALLISTER',
        'DACNORA',
        'DADJEAN',
        'DBA08312031',
      ),
    ],
    [
      'a Canadian one, the year first',
      licence(
        CURRENT,
        'DCAG',
        'DBA20310831',
        'DCSMCALLISTER,  ',
        'DCTNORA,JEAN  ',
        'DAQD4829173  ',
      ),
    ],
    [
      'the first version',
      licence(
        'AAMVA6360060101DL00290179',
        'DAAMCALLISTER,NORA,JEAN,JR',
        'DAQD4829173',
        'DBA20310831',
      ),
    ],
    [
      'the first version, in parts',
      licence(
        'ANSI 6360200101DL00300201DL',
        'DABMCALLISTER',
        'DACNORA',
        'DADJEAN',
        'DAQD4829173',
        'DBA20310831',
      ),
    ],
    [
      'the first version, in plain order',
      licence(
        'ANSI 6360250101DL00290192DL',
        'DAQD4829173',
        'DAANORA JEAN MCALLISTER',
        'DBA20310831',
      ),
    ],
    [
      'an ID card',
      licence(
        'ANSI 636053060001ID00310228ID',
        'DAQD4829173',
        'DCSMCALLISTER',
        'DACNORA JEAN',
        'DADJEAN',
        'DBA08312031',
      ),
    ],
  ])('reads %s', (_, code) => {
    expect(readCode(code)).toEqual({
      details: { full_name: 'Nora Jean McAllister', id_number: 'D4829173' },
      expiresOn: '2031-08-31',
    });
  });

  test('leaves out the words that stand for no value', () => {
    expect(
      readCode(licence(CURRENT, 'DAQNONE', 'DCSOKAFOR', 'DACAMARA', 'DADunavl'))
        .details,
    ).toEqual({ full_name: 'Amara Okafor' });
  });

  test("takes nothing from the issuer's small print around it", () => {
    const { details } = readDocument({
      lines: [
        { text: 'Motor Vehicle Commission' },
        { text: 'Call 1-800-555-0100' },
      ],
      barcodes: [licence(CURRENT, 'DAQD4829173', 'DCSOKAFOR', 'DACAMARA')],
    });
    expect(details).toEqual({
      full_name: 'Amara Okafor',
      id_number: 'D4829173',
    });
  });

  test("reads British Columbia's, which is laid out like a magnetic stripe", () => {
    expect(
      readCode(
        '%BCVICTORIA^DHILLON,$HARPREET KAUR^910 GOVERNMENT ST$VICTORIA BC^?;6360284471902=281119881130=?',
      ).details,
    ).toEqual({
      full_name: 'Harpreet Kaur Dhillon',
      id_number: '4471902',
    });
  });
});

describe('a contact code', () => {
  const vCard = (...lines: string[]) =>
    ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n');

  test('reads a vCard with groups, escapes and folded lines, and prefers the mobile', () => {
    const code = vCard(
      'FN:Amara Okafor',
      'ORG:Brightwater\\, Hale ',
      ' & Co;Disputes',
      'TEL;TYPE=FAX:+442079460001',
      'TEL;TYPE=WORK:+442079460002',
      'TEL;VALUE=uri;TYPE="voice,cell":tel:+44-7700-900461;ext=5',
      'item1.EMAIL:amara@brightwater.example',
    );
    expect(readCode(code).details).toEqual({
      full_name: 'Amara Okafor',
      company: 'Brightwater, Hale & Co',
      email: 'amara@brightwater.example',
      phone: '+44-7700-900461',
    });
  });

  test.each([
    [
      'UTF-8',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=\r\n=BCller;J=C3=B6rg',
    ],
    ['Latin-1', 'N;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:M=FCller;J=F6rg'],
  ])('decodes quoted-printable %s', (_, name) => {
    expect(readCode(vCard(name)).details).toEqual({ full_name: 'Jörg Müller' });
  });

  test.each([
    'MECARD:N:Okafor,Amara;ORG:Hale\\; Sons;TEL:07700900461;EMAIL:amara@hale.example;;',
    'BIZCARD:N:Amara;X:Okafor;C:Hale\\; Sons;B:07700900461;E:amara@hale.example;;',
  ])('reads %s', code => {
    expect(readCode(code).details).toEqual({
      full_name: 'Amara Okafor',
      company: 'Hale; Sons',
      email: 'amara@hale.example',
      phone: '07700900461',
    });
  });

  test('drops what the form would refuse', () => {
    expect(readCode('MECARD:N:Okafor;TEL:12;EMAIL:none;;').details).toEqual({
      full_name: 'Okafor',
    });
  });

  test('comes before the printed text, which fills its gaps', () => {
    const { details } = readDocument({
      lines: [{ text: 'Arnara Okafor' }, { text: 'Brightwater Legal LLP' }],
      barcodes: ['https://brightwater.example', vCard('FN:Amara Okafor')],
    });
    expect(details).toEqual({
      full_name: 'Amara Okafor',
      company: 'Brightwater Legal LLP',
    });
  });
});
