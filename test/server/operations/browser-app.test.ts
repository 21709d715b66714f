import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { precompress } from '../../../scripts/precompress-plugin.mts';
import { builtBrowserApp } from '../../../server/src/platform/http';
import { startServer, type TestServer } from '../../support/server';

const root = mkdtempSync(join(tmpdir(), 'anteroom-'));
let server: TestServer;
beforeAll(async () => {
  writeFileSync(
    join(root, 'index.html'),
    '<script type="module">document.title = "Desk Home"</script>',
  );
  await build({
    root,
    base: '/app/',
    configFile: false,
    logLevel: 'error',
    plugins: [precompress],
  });
  server = await startServer({
    browserApp: builtBrowserApp(join(root, 'dist')),
  });
});
afterAll(async () => {
  await server.stop();
  rmSync(root, { recursive: true });
});

test("a screen's page is checked anew each time, and may load from no other host", async () => {
  const { status, headers } = await fetch(`${server.url}/app/log`);
  expect([status, headers.get('cache-control')]).toEqual([200, 'no-cache']);
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
  );
});

test.each([
  ['gzip, deflate, br, zstd', 'br'],
  ['gzip', 'gzip'],
])(
  'a script asked for with %s comes as %s, to be kept for good',
  async (accepted, encoding) => {
    const page = await (await fetch(server.url)).text();
    const [script] = /\/app\/assets\/[^"]+/.exec(page);

    const response = await fetch(server.url + script, {
      headers: { 'accept-encoding': accepted },
    });

    expect(await response.text()).toContain('Desk Home');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'accept-encoding',
    });
  },
);

test('a script of an earlier release is not answered with the page', async () => {
  expect((await fetch(`${server.url}/app/assets/gone.js`)).status).toBe(404);
});
