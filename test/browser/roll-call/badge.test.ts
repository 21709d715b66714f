import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { VisitorDetails } from '@anteroom/contract';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startStage } from '../../support/browser';
import { launchChromium } from '../../support/chromium';
import { button } from '../../support/desk';
import { createOffice } from '../../support/office';
import { printWith } from '../../support/printer';

const stage = await startStage({ serviceWorkers: 'block' });
afterAll(stage.stop);
const office = await createOffice(stage.server);
const desk = await stage.open(office.receptionist, { deviceScaleFactor: 2 });

async function printBadgeOf(visitor: VisitorDetails) {
  const { id } = await office.onSite({ visitor });
  await desk.goto(`./visits/${id}`);
  return { id, ...(await printWith(button(desk, 'Print badge'))) };
}

test("a walk-in's printed badge, held to the camera, checks them out", async () => {
  const badge = await printBadgeOf({
    full_name: 'Amara Okafor',
    company: 'Brightwater Legal',
  });
  expect(badge.text).toMatch(
    /Amara Okafor\s+Brightwater Legal\s+Host: Lena Fischer\s+\d+ \w+ \d{4}/,
  );

  const folder = mkdtempSync(join(tmpdir(), 'anteroom-badge-'));
  const camera = join(folder, 'badge.mjpeg');
  writeFileSync(camera, badge.picture);
  const browser = await launchChromium({ camera });
  onTestFinished(async () => {
    await browser.close();
    rmSync(folder, { recursive: true });
  });
  const scanner = await stage.open(office.receptionist, {
    browser,
    path: 'scan',
    permissions: ['camera'],
  });
  await button(scanner, 'Check out').click();

  const visit = () =>
    office.admin.call('getVisit', { params: { id: badge.id } });
  await expect.poll(visit).toMatchObject({ status: 'checked_out' });
});

test.each([
  {
    kind: 'other scripts',
    full_name: 'श्रीमती लक्ष्मी عبد الرحمن 李明',
    company: 'বাংলাদেশ প্রকৌশল বিশ্ববিদ্যালয়',
  },
  {
    kind: 'the longest names',
    full_name: 'W'.repeat(200),
    company: '明'.repeat(200),
  },
])('$kind fit whole on one label', async ({ kind, ...visitor }) => {
  const badge = await printBadgeOf(visitor);
  expect(badge).toMatchObject({ pagesInMm: [[62, 100]], overflows: false });
  expect(badge.text).toContain(visitor.full_name);
});
