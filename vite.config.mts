import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { precompress } from './scripts/precompress-plugin.mts';
import { serviceWorker } from './scripts/service-worker-plugin.mts';
import { worklets } from './scripts/worklets-plugin.mts';

const root = fileURLToPath(new URL('web', import.meta.url));
const workerSource = `${root}/worker/service-worker.ts`;

// React Native libraries keep their browser code in .web files, ship JSX in
// .js files, and import names that only the phone's React Native has.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const libraryHabits = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

export default defineConfig(({ mode }) => ({
  root,
  base: '/app/',
  plugins: [worklets, serviceWorker(workerSource), precompress],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    entries: ['index.html', workerSource],
    rolldownOptions: {
      ...libraryHabits,
      plugins: [worklets],
      resolve: { extensions },
    },
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // The content security policy allows no fonts or scripts in data: addresses.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    // Timezone data is large and compresses well; a test holds the compressed size.
    chunkSizeWarningLimit: 2_500,
    rolldownOptions: {
      ...libraryHabits,
      checks: { moduleLevelDirective: false },
      output: {
        // tesseract.js takes a folder, and asks it for the language by name.
        assetFileNames: ({ names }) =>
          names[0]?.endsWith('.traineddata.gz')
            ? 'assets/[hash]/[name][extname]'
            : 'assets/[name]-[hash][extname]',
      },
    },
  },
}));
