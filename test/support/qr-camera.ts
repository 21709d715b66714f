import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Stage } from './browser';
import { launchChromium } from './chromium';

/** A Chromium whose camera sees this image, held askew on a phone that shows its mail in dark mode. */
export async function launchCameraOn(stage: Stage, png: Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'anteroom-camera-'));
  const camera = join(folder, 'view.mjpeg');
  const scene = await stage.browser.newPage({
    viewport: { width: 1280, height: 720 },
  });
  await scene.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;background:#8a8478">
    <div style="padding:140px 24px;border-radius:32px;background:#111;rotate:8deg">
      <img width="240" src="data:image/png;base64,${png.toString('base64')}">
    </div>`);
  await scene.screenshot({ path: camera, type: 'jpeg' });
  await scene.close();

  const browser = await launchChromium({ camera });
  browser.on('disconnected', () => void rm(folder, { recursive: true }));
  return browser;
}
