import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const BROWSER_APP = resolve('out/browser-app');

/** Browser tests run the production build. REUSE_BUILD=1 keeps the last one, for when only a test changed. */
export function setup() {
  if (process.env.REUSE_BUILD) return;
  execFileSync(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      '--outDir',
      BROWSER_APP,
      '--emptyOutDir',
      '--logLevel',
      'error',
    ],
    { stdio: 'inherit', env: { ...process.env, NODE_ENV: 'production' } },
  );
}
