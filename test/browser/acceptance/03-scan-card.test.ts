import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Request } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startStage, type Stage } from '../../support/browser';
import { launchChromium } from '../../support/chromium';
import { button, field } from '../../support/desk';
import { createOffice } from '../../support/office';
import { detailsInForm, photographOf, scanOutcome } from '../../support/scan';

let stage: Stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.stop());

async function chromiumFacing(picture: Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'anteroom-camera-'));
  const camera = join(folder, 'card.mjpeg');
  await writeFile(camera, picture);
  const browser = await launchChromium({ camera });
  onTestFinished(() =>
    browser.close().then(() => rm(folder, { recursive: true })),
  );
  return browser;
}

test('a card held to the camera fills the empty fields, and its picture stays on the device', async () => {
  const office = await createOffice(stage.server);
  const browser = await chromiumFacing(
    await photographOf(stage.browser, 'a name that is also a street', {
      degrees: 3,
    }),
  );
  const desk = await stage.open(office.receptionist, {
    browser,
    permissions: ['camera'],
  });
  const requests: Request[] = [];
  desk.context().on('request', request => requests.push(request));
  const socketFrames: number[] = [];
  desk.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => socketFrames.push(payload.length)),
  );
  const engineFiles = () =>
    requests.filter(request =>
      /tesseract|traineddata|zxing/.test(request.url()),
    );

  await desk.goto('./desk/walk-in');
  await field(desk, 'Phone').fill('07700 900123');
  expect(engineFiles()).toEqual([]);
  await button(desk, 'Scan ID/card').click();
  await button(desk, 'Take photo').click();

  expect(await scanOutcome(desk)).toBe(
    'Check the scanned details with the visitor.',
  );
  expect(await detailsInForm(desk)).toEqual({
    full_name: 'Sophie Lane',
    company: 'Orchard Capital',
    email: 'slane@orchardcap.com',
    phone: '07700 900123',
  });
  expect(await desk.getByText('From scan').count()).toBe(3);
  expect((await office.admin.call('listVisits', { query: {} })).items).toEqual(
    [],
  );

  expect(engineFiles()).not.toEqual([]);
  expect(
    new Set(requests.map(request => new URL(request.url()).origin)),
  ).toEqual(new Set([stage.server.url]));
  const sent = requests.map(
    request => request.url().length + (request.postDataBuffer()?.length ?? 0),
  );
  expect(Math.max(...sent, ...socketFrames)).toBeLessThan(1000);
});
