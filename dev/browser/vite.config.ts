import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { InlineConfig } from 'vite';
import { PORTS } from '../emulators/environment';
import { OUTPUT_DIRECTORY } from '../paths';
import { LOOPBACK_HOST } from '../ports';
import { PREBUNDLED_DEPENDENCIES } from './prebundledDependencies';
import { createWorkletsPlugin } from './workletsPlugin';

// React Native libraries publish their browser code as `.web.*` files, and JSX in `.js` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Configures Vite to render the app's screens through react-native-web. */
export function createViteConfig(mode: 'development' | 'production', port: number): InlineConfig {
  const serverAddress = { host: LOOPBACK_HOST, port, strictPort: true };
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    configFile: false,
    mode,
    root: __dirname,
    cacheDir: path.join(OUTPUT_DIRECTORY, 'vite-cache'),
    clearScreen: false,
    logLevel: 'warn',
    plugins: [react({ include: /\.tsx?$/ }), createWorkletsPlugin()],
    define: { ...define, TIDELANE_PORT_BASE: PORTS.web },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      noDiscovery: true,
      include: PREBUNDLED_DEPENDENCIES,
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: path.join(OUTPUT_DIRECTORY, 'web'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: { moduleTypes, checks: { pluginTimings: false } },
    },
    server: { ...serverAddress, forwardConsole: false, warmup: { clientFiles: ['./main.tsx'] } },
    preview: serverAddress,
  };
}
