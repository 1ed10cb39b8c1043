import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_MODULE_PATTERNS = [
  /\/mobile\/src\/.*\.tsx?$/,
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\/.*\.js$/,
  /\/node_modules\/@gorhom\/bottom-sheet\/.*\.js$/,
];

/** Matches the directive and the APIs whose callbacks the Babel plugin converts to worklets. */
const WORKLET_CODE_PATTERN =
  /worklet|useAnimated|useDerivedValue|useFrameCallback|Gesture\.|OnUI|with(Timing|Spring|Decay|Repeat|Callback)/;

/** Runs the worklets Babel plugin on the modules that can contain a worklet. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_MODULE_PATTERNS, code: WORKLET_CODE_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
