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

// The address bar's pop-ups cost a second of CPU in every window. This list replaces Playwright's, so it also names
// the features that call other hosts or hold back input.
const UNWANTED = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'InitialWebUI',
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
];

const cameraArguments = (file: string) => [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** `camera` is an .mjpeg file to play as the camera; one JPEG under that name will do. */
export const launchChromium = ({ camera }: { camera?: string } = {}) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      `--disable-features=${UNWANTED}`,
      ...(camera ? cameraArguments(camera) : []),
    ],
  });
