import type { Page } from 'playwright-core';
import type { PrintedLine } from './samples';

export interface Conditions {
  degrees?: number;
  paper?: string;
  ink?: string;
  font?: string;
  /** In pixels. */
  blur?: number;
  /** Further markup on the card, such as a barcode. */
  extra?: string;
}

const toMarkup = ({ text, box }: PrintedLine) => {
  const isZone = /^[A-Z\d<]{30,}$/.test(text);
  const font = isZone
    ? 'font-family:"OCR B","DejaVu Sans Mono",monospace'
    : `font-weight:${box.height >= 28 ? 700 : 400}`;
  return `<p style="left:${box.left}px;top:${box.top}px;font-size:${box.height}px;${font.replace(/"/g, "'")}">${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</p>`;
};

/** A JPEG of the lines printed on a card that lies on a desk, in uneven light, as a webcam would frame it. */
export async function photograph(
  page: Page,
  lines: PrintedLine[],
  {
    degrees = 0,
    paper = '#f4f1ea',
    ink = '#23262b',
    font = 'sans-serif',
    blur = 0.6,
    extra = '',
  }: Conditions = {},
): Promise<Buffer> {
  await page.setViewportSize({ width: 1600, height: 1200 });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: #7a6249 }
      body::after { content: ''; position: fixed; inset: 0; background: linear-gradient(115deg, #fff2, #0006) }
      main { position: relative; width: 1030px; height: 630px; border-radius: 24px; background: ${paper};
        color: ${ink}; font-family: ${font}; rotate: ${degrees}deg; filter: blur(${blur}px) }
      p { position: absolute; margin: 0; line-height: 1; white-space: pre }
    </style>
    <main>${lines.map(toMarkup).join('')}${extra}</main>`);
  return page.screenshot({ type: 'jpeg', quality: 70 });
}
