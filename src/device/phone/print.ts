import { toByteArray } from 'base64-js';
import type { Print } from '../print';
import { drawAsPng } from './label-drawing';
import { share } from './share';

export const print: Print = {
  // A PNG, since AirPrint and label printers' own apps all take one.
  async label(label) {
    const png = await drawAsPng(label);
    await share.file({
      name: `${label.name}.png`,
      mimeType: 'image/png',
      // iOS breaks base64 into lines.
      content: toByteArray(png.replace(/\s/g, '')),
    });
  },
  async document({ name, html }) {
    await share.file({
      name: `${name}.html`,
      mimeType: 'text/html',
      content: html,
    });
  },
};
