// Builds the iOS and Android release bundles, checks their sources and compiles them with Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevSources } from './bundleNativeSources';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';

const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native');
const REACT_NATIVE_CLI = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const BYTES_PER_MEGABYTE = 1_000_000;

/** Passed in the environment, which takes precedence over mobile/.env and leaves it untouched. */
const PLACEHOLDER_SETTINGS = {
  TIDELANE_FIREBASE_API_KEY: 'bundle-check',
  TIDELANE_FIREBASE_PROJECT_ID: 'demo-bundle-check',
  TIDELANE_FIREBASE_APP_ID: 'bundle-check',
  TIDELANE_GOOGLE_WEB_CLIENT_ID: 'bundle-check',
  TIDELANE_GOOGLE_IOS_CLIENT_ID: 'bundle-check',
};

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  const cliArguments = [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${path.join(MOBILE_DIRECTORY, 'index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    '--dev=false',
    '--minify=false',
  ];
  execFileSync(process.execPath, [REACT_NATIVE_CLI, ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...PLACEHOLDER_SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertNoDevSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devSources = findDevSources(sources, ROOT_DIRECTORY);
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists modules from dev/: ${devSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binary = HERMES_BINARIES[process.platform];
  if (!binary) throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  const hermesArguments = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  execFileSync(path.join(HERMES_DIRECTORY, binary), hermesArguments, { stdio: 'inherit' });
}

mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(BUNDLE_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = path.join(BUNDLE_DIRECTORY, `${platform}.map`);
  const bytecodePath = path.join(BUNDLE_DIRECTORY, `${platform}.hbc`);

  buildBundle(platform, bundlePath, sourceMapPath);
  assertNoDevSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode, no module from dev/`);
}
