import type { Page } from 'playwright-core';
import type { PrintedLine } from './samples';

export interface Conditions {
  degrees?: number;
  paper?: string;
  ink?: string;
  /** The colour of a dark band across the top, with light print on it. */
  band?: string;
  font?: string;
  /** In pixels. */
  blur?: number;
  /** Further markup on the card, such as a barcode. */
  extra?: string;
}

const toMarkup = ({ text, box }: PrintedLine) => {
  const isZone = /^[A-Z\d<]{30,}$/.test(text);
  const font = isZone
    ? 'font-family:"OCR B","Courier New",monospace'
    : `font-weight:${box.height >= 28 ? 700 : 400}`;
  return `<p style="left:${box.left}px;top:${box.top}px;font-size:${box.height}px;${font.replace(/"/g, "'")}">${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</p>`;
};

/** A band of this height would lie behind the top lines and cut through none. */
const bandHeight = (lines: PrintedLine[]) =>
  [150, 130, 110, 90, 200].find(height =>
    lines.every(
      ({ box }) => height < box.top - 12 || height > box.top + box.height + 12,
    ),
  ) ?? 0;

const bandMarkup = (lines: PrintedLine[], colour: string) =>
  `<div style="position:absolute;width:100%;height:${bandHeight(lines)}px;overflow:hidden;background:${colour};color:#fff">${lines.map(toMarkup).join('')}</div>`;

/** A JPEG of the lines printed on a card that lies on a desk, in uneven light, as a webcam would frame it. */
export async function photograph(
  page: Page,
  lines: PrintedLine[],
  {
    degrees = 0,
    paper = '#f4f1ea',
    ink = '#23262b',
    font = 'Arial, sans-serif',
    blur = 0.6,
    band,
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
    <main>${lines.map(toMarkup).join('')}${band ? bandMarkup(lines, band) : ''}${extra}</main>`);
  return page.screenshot({ type: 'jpeg', quality: 70 });
}

export const CONDITIONS: Record<string, Conditions> = {
  'dark on light': { degrees: 2 },
  'light on dark': { paper: '#16233f', ink: '#e9e2c8', degrees: -4 },
  'sideways, serif': { degrees: 91, font: 'serif' },
  'sideways, two colours, blurred': {
    degrees: -93,
    band: '#1d4f91',
    blur: 1.1,
  },
};
