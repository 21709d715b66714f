import { createHash } from 'node:crypto';
import { resolve } from 'node:path';
import { build, type Plugin } from 'vite';

const FILE_NAME = 'service-worker.js';

// Card and code readers are left out: large, and of no use without the server.
const isNeededOffline = (file: string) =>
  /\.(js|css|woff2)$/.test(file) && !/\.wasm|worker\.min-/.test(file);

/** Serves the worker beside the page, with the list of the release's files built in. */
export function serviceWorker(source: string): Plugin {
  return {
    name: 'service-worker',
    resolveId: {
      filter: { id: /^\/service-worker\.js$/ },
      handler: () => source,
    },
    async writeBundle(_options, bundle) {
      const { root, build: settings } = this.environment.config;
      const hashed = Object.keys(bundle).filter(isNeededOffline).sort();
      const revision = createHash('sha256').update(hashed.join()).digest('hex');
      const files = [
        ...['index.html', 'logo.svg'].map(url => ({ url, revision })),
        ...hashed.map(url => ({ url, revision: null })),
      ];
      await build({
        root,
        configFile: false,
        publicDir: false,
        logLevel: 'warn',
        define: { 'self.RELEASE_FILES': JSON.stringify(files) },
        build: {
          outDir: resolve(root, settings.outDir),
          emptyOutDir: false,
          rolldownOptions: {
            input: source,
            output: { format: 'iife', entryFileNames: FILE_NAME },
          },
        },
      });
    },
  };
}
