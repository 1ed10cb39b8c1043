import { build, context, type BuildOptions } from 'esbuild';
import { pick } from 'es-toolkit';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies, version } from './package.json';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');

/** Cloud Functions installs these. Every other import, workspace packages included, is bundled. */
const RUNTIME_DEPENDENCIES = ['firebase-admin', 'firebase-functions'] as const;

const BUILD_OPTIONS: BuildOptions = {
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: [...RUNTIME_DEPENDENCIES],
};

function writeManifest(): void {
  const manifest = {
    name: 'tidelane-functions',
    version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(dependencies, RUNTIME_DEPENDENCIES),
  };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(manifest, null, 2));
  // Only the emulator reads this file. Without it, the emulator would prompt for the parameter.
  writeFileSync(path.join(OUTPUT_DIRECTORY, '.env.local'), 'COMMAND_MIN_INSTANCES=0\n');
}

/** Writes the deployable functions package to backend/dist. */
export async function buildFunctions(): Promise<void> {
  writeManifest();
  await build(BUILD_OPTIONS);
}

/** Builds once, then again on every source change until the process exits. */
export async function watchFunctions(): Promise<void> {
  writeManifest();
  const buildContext = await context(BUILD_OPTIONS);
  await buildContext.rebuild();
  await buildContext.watch();
}

if (require.main === module) void buildFunctions();
