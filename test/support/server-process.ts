import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { isAbsolute, join, relative } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { build, type Rolldown } from 'vite';
import { scripts } from '../../package.json';
import { createClient } from './client';
import { freePort } from './server';

export type Settings = Record<string, string>;

const MOST_OUTPUT = 200_000;
const NODE_FLAGS = scripts.serve
  .split(' ')
  .filter(word => word.startsWith('--'));

/** Builds the server as `npm run build` does, into the folder `release`, and lists the files that went into it. */
export async function buildServer(release: string) {
  mkdirSync(join(release, 'web'), { recursive: true });
  const built = await build({
    configFile: 'server/vite.config.mts',
    logLevel: 'error',
    build: { outDir: join(release, 'server') },
  });
  return (built as Rolldown.RolldownOutput).output
    .flatMap(file => (file.type === 'chunk' ? file.moduleIds : []))
    .filter(isAbsolute)
    .map(file => relative('.', file));
}

export const settingsFor = (parts: {
  databaseUrl: string;
  secretKey: Buffer;
  inbox: { url: string };
}): Settings => ({
  DATABASE_URL: parts.databaseUrl,
  SECRET_KEY: parts.secretKey.toString('base64'),
  SMTP_URL: parts.inbox.url,
  MAIL_FROM: 'desk@northwind.example',
});

/** Runs one of the release's scripts, and keeps the end of what it prints. */
export function runScript(
  release: string,
  [script, ...words]: [string, ...string[]],
  settings: Settings,
) {
  const child = spawn(
    process.execPath,
    [...NODE_FLAGS, join(release, 'server', script), ...words],
    {
      env: { ...process.env, ...settings },
    },
  );
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].on('data', text => {
      output[stream] += text;
      if (output[stream].length > 2 * MOST_OUTPUT) {
        output[stream] = output[stream].slice(-MOST_OUTPUT);
      }
    });
  }
  const ended = once(child, 'close').then(() => ({
    code: child.exitCode,
    ...output,
  }));
  return { child, output, ended };
}

export const healthOf = (url: string) =>
  fetch(`${url}/health`, { method: 'HEAD' }).then(
    response => response.status,
    () => null,
  );

/** The built server in a process of its own, once it is healthy. */
export async function startServerProcess(release: string, settings: Settings) {
  const port = settings.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const { child, output, ended } = runScript(release, ['main.js'], {
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: port,
    ...settings,
  });
  const isRunning = () => child.exitCode === null && !child.signalCode;
  while ((await healthOf(url)) !== 200) {
    if (!isRunning()) throw new Error((await ended).stderr);
    await pause(100);
  }

  return {
    url,
    port,
    pid: child.pid,
    output,
    isRunning,
    async signIn({ email, password }: { email: string; password: string }) {
      const { access_token: token } = await createClient(url).call('signIn', {
        body: { email, password },
      });
      return { token, ...createClient(url, async () => token) };
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
