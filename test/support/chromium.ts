import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(folder => NAMES.map(name => join(folder, name)))
      .find(existsSync);
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  return found;
}

/** `camera` is an .mjpeg file to play as the camera; one JPEG under that name will do. */
export const launchChromium = ({ camera }: { camera?: string } = {}) =>
  chromium.launch({
    executablePath: findChromium(),
    args: camera
      ? [
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${camera}`,
        ]
      : [],
  });
