import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * Runs Reanimated's Babel plugin, without which swipes and drags do nothing.
 * Babel is slow, so it sees only files that can hold a worklet. Reanimated's
 * own code is written to run in a browser without it.
 */
export const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        exclude:
          /node_modules\/(react-native-(reanimated|worklets|web)|\.vite)\//,
      },
      code: /['"]worklet['"]|use(Animated[A-Z]\w+|DerivedValue|\w+Gesture)\(|Gesture\.[A-Z]/,
    },
    async handler(code: string, id: string) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
} satisfies Plugin;
