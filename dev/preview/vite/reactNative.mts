import { transformAsync } from '@babel/core';
import type { Plugin, PluginOption } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';
const WORKLET_LIBRARIES =
  /node_modules[\\/]react-native-(gesture-handler|keyboard-controller|reanimated|worklets)[\\/].*\.js$/;

/** These libraries ship their worklets uncompiled. */
const libraryWorklets: Plugin = {
  name: 'citelamp:library-worklets',
  apply: 'build',
  transform: {
    filter: { id: WORKLET_LIBRARIES },
    async handler(source, filename) {
      const compiled = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [[WORKLETS_PLUGIN, { omitNativeOnlyData: true }]],
      });
      return { code: compiled?.code ?? source, map: null };
    },
  },
};

const devServerSettings: Plugin = {
  name: 'citelamp:react-native-dev-server',
  config: () => ({
    // vite-plugin-rnw says `window`, which would throw in every worker.
    define: { global: 'globalThis' },
    // The dev server bundles libraries beforehand, outside the usual plugins.
    optimizeDeps: { rolldownOptions: { plugins: [libraryWorklets] } },
  }),
};

/** Does Metro's and Babel's part: react-native-web, NativeWind and worklets. */
export function reactNative(): PluginOption {
  return [
    rnw({
      jsxImportSource: 'nativewind',
      jsxRuntime: 'automatic',
      babel: id => ({
        plugins: id.includes('/node_modules/') ? [] : [WORKLETS_PLUGIN],
      }),
    }),
    libraryWorklets,
    devServerSettings,
  ];
}
