import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { defineConfig, type Plugin } from 'vite';

const CONTRACT = '@anteroom/contract';

/** Makes dist/ stand alone: with its migrations, and a package.json that names only what the server needs. */
const standAlone: Plugin = {
  name: 'stand-alone',
  closeBundle() {
    const { version, engines } = JSON.parse(
      readFileSync('package.json', 'utf8'),
    );
    const { dependencies } = JSON.parse(
      readFileSync('server/package.json', 'utf8'),
    );
    delete dependencies[CONTRACT];
    const manifest = {
      name: 'anteroom-server',
      version,
      private: true,
      type: 'module',
      scripts: { serve: 'node server/main.js' },
      engines,
      dependencies,
    };
    writeFileSync('dist/package.json', JSON.stringify(manifest, null, 2));
    rmSync('dist/migrations', { recursive: true, force: true });
    cpSync('server/migrations', 'dist/migrations', { recursive: true });
  },
};

export default defineConfig({
  plugins: [standAlone],
  publicDir: false,
  ssr: { noExternal: [CONTRACT] },
  build: {
    ssr: true,
    target: 'node20',
    outDir: 'dist/server',
    rolldownOptions: {
      input: ['server/src/main.ts', 'server/src/manage.ts'],
      // Side by side, as the code finds the migrations and the browser app one folder up.
      output: {
        entryFileNames: '[name].js',
        chunkFileNames: '[name]-[hash].js',
      },
    },
  },
});
