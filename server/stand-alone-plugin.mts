import { execSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Plugin } from 'vite';

export const CONTRACT = '@anteroom/contract';

const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));
const writeJson = (file: string, value: object) =>
  writeFileSync(file, JSON.stringify(value, null, 2));

// The server stays a workspace, so every package keeps its place in the lock file, and with it its version.
function writeManifests(release: string) {
  const { name, version, engines, scripts } = readJson('package.json');
  writeJson(join(release, 'package.json'), {
    name,
    version,
    private: true,
    workspaces: ['server'],
    scripts: { serve: scripts.serve.replace('dist/', '') },
    engines,
  });
  const server = readJson('server/package.json');
  delete server.dependencies[CONTRACT];
  writeJson(join(release, 'server/package.json'), server);

  cpSync('package-lock.json', join(release, 'package-lock.json'));
  execSync(
    'npm prune --package-lock-only --offline --no-audit --loglevel error --prefix .',
    {
      cwd: release,
    },
  );
}

/** Adds what a release needs to run elsewhere: its migrations, and the server's part of the lock file. */
export const standAlone: Plugin = {
  name: 'stand-alone',
  writeBundle({ dir = '' }) {
    const release = dirname(dir);
    const migrations = join(release, 'migrations');
    rmSync(migrations, { recursive: true, force: true });
    cpSync('server/migrations', migrations, { recursive: true });
    writeManifests(release);
  },
};
