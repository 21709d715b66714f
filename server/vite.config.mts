import { defineConfig } from 'vite';
import { CONTRACT, standAlone } from './stand-alone-plugin.mts';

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
