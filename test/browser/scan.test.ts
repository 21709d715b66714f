import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { CONDITIONS } from '../scan/samples/photograph';
import { startStage, type Stage } from '../support/browser';
import { createOffice, type Office } from '../support/office';
import {
  askForIdNumber,
  choosePicture,
  clearForm,
  detailsInForm,
  photographOf,
  sampleNamed,
  scanOutcome,
} from '../support/scan';

let stage: Stage;
let office: Office;
let desk: Page;
beforeAll(async () => {
  stage = await startStage();
  office = await createOffice(stage.server);
  await askForIdNumber(office);
  desk = await openWalkIn();
  const wasm = await readFile(
    'node_modules/zxing-wasm/dist/writer/zxing_writer.wasm',
  );
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
  });
});
afterEach(() => clearForm(desk));
afterAll(() => stage.stop());

const openWalkIn = () =>
  stage.open(office.receptionist, {
    path: 'desk/walk-in',
    serviceWorkers: 'block',
  });

async function scan(picture: Buffer) {
  await choosePicture(desk, picture);
  return {
    outcome: await scanOutcome(desk),
    details: await detailsInForm(desk),
  };
}

async function photographOfCode(text: string, format: 'PDF417' | 'QRCode') {
  const { svg } = await writeBarcode(text, { format });
  const extra = `<img style="margin:60px;width:900px;height:500px;object-fit:contain" src="data:image/svg+xml,${encodeURIComponent(svg)}">`;
  return photographOf(stage.browser, undefined, { extra, degrees: 4 });
}

test.each([
  ['light on dark', CONDITIONS['light on dark']],
  ['sideways and in two colours', CONDITIONS['sideways, two colours, blurred']],
  ['upside down', { degrees: 178 }],
])('reads a card that is %s', async (_, conditions) => {
  const { details } = await scan(
    await photographOf(stage.browser, 'a doctor', conditions),
  );
  expect(details).toEqual(sampleNamed('a doctor').reading.details);
});

test("reads a passport's machine-readable zone", async () => {
  const { details } = await scan(
    await photographOf(stage.browser, 'an Indian passport'),
  );
  expect(details).toEqual({
    full_name: 'Kavya Krishnan',
    id_number: 'Z4829175',
  });
});

test("reads a licence's barcode, and points out that it has expired", async () => {
  const code =
    '@\n\u001e\rANSI 636014090001DL00310120DLDAQD4829173\nDCSMCALLISTER\nDACNORA\nDBA08312021\nDAG2570 24TH STREET\nDAISACRAMENTO\nDAJCA\r';
  const { details } = await scan(await photographOfCode(code, 'PDF417'));
  expect(details).toEqual({
    full_name: 'Nora McAllister',
    id_number: 'D4829173',
  });
  await desk.getByText('This document expired on August 31, 2021.').waitFor();
});

test('reads a contact QR code', async () => {
  const { details } = await scan(
    await photographOfCode(
      'MECARD:N:Okafor,Amara;ORG:Brightwater Legal;;',
      'QRCode',
    ),
  );
  expect(details).toEqual({
    full_name: 'Amara Okafor',
    company: 'Brightwater Legal',
  });
});

test.each([
  ['a blank card', () => photographOf(stage.browser, undefined)],
  [
    'a card out of focus',
    () => photographOf(stage.browser, 'a doctor', { blur: 7 }),
  ],
  ['a file that is no picture', async () => Buffer.from('not a picture')],
])('%s fills nothing, and says so', async (_, picture) => {
  const { outcome, details } = await scan(await picture());
  expect(outcome).toBe("Couldn't read card; enter manually");
  expect(details).toEqual({});
});

test('an engine that fails to download is reported, and loads at the next try', async () => {
  const picture = await photographOf(stage.browser, 'a doctor');
  desk = await openWalkIn();
  await desk.context().route('**/*.traineddata.gz', route => route.abort());
  await choosePicture(desk, picture);
  expect(await scanOutcome(desk)).toMatch(
    /^The card reader couldn't be loaded/,
  );

  await desk.context().unrouteAll();
  await choosePicture(desk, picture);
  expect(await scanOutcome(desk)).toMatch(/^Check the scanned/);
});
