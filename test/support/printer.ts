import type { Locator } from 'playwright-core';

/** Presses a print button, and returns what the system's dialog would put on paper. */
export async function printWith(button: Locator) {
  const page = button.page();
  await page.evaluate(
    `void (window.printing = new Promise(opened => (window.print = opened)))`,
  );
  await button.click();
  await page.evaluate('window.printing');

  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  const pagesInMm = [...pdf.matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(
    ([, ...points]) =>
      points.map(length => Math.round((Number(length) / 72) * 25.4)),
  );
  await page.emulateMedia({ media: 'print' });
  const sheet = page.locator('#print-sheet > :visible');
  const printed = {
    pagesInMm,
    text: await sheet.innerText(),
    picture: await sheet.screenshot({ type: 'jpeg' }),
    overflows: await sheet.evaluate(
      box =>
        box.scrollHeight > box.clientHeight ||
        box.scrollWidth > box.clientWidth,
    ),
  };
  await page.emulateMedia({ media: null });
  return printed;
}
