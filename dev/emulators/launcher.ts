import { omit } from 'es-toolkit';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../paths';
import { pollUntil } from '../process/pollUntil';
import { assertPortsAvailable, isPortInUse } from '../process/portStatus';
import { registerCleanup, ScriptError } from '../process/runScript';
import { createEmulatorConfig } from './createEmulatorConfig';
import { PORTS } from './environment';
import { assertPrerequisitesInstalled } from './prerequisites';
import { EMULATOR_PROJECT_ID } from './projectId';
import { warmUpFunctions } from './warmUpFunctions';

const WORKING_DIRECTORY = path.join(OUTPUT_DIRECTORY, `emulators-${PORTS.web}`);
const READY_FILE = path.join(WORKING_DIRECTORY, 'ready');
const KEEP_ALIVE_COMMAND = `node "${path.join(__dirname, 'keepAlive.mjs')}"`;

export const EMULATOR_LOG_FILE = path.join(WORKING_DIRECTORY, 'emulators.log');

interface EmulatorOptions {
  /** Imported at start-up and exported at exit. Without it the emulators start empty. */
  dataDirectory?: string;
}

interface RunningEmulators {
  /** Rejects when the Firebase CLI exits. */
  termination: Promise<never>;
}

function spawnFirebaseCli({ dataDirectory }: EmulatorOptions): ChildProcess {
  // The CLI locates its hub through a file in TMPDIR, which concurrent suites must not share.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tidelane-'));
  registerCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  const flags = ['--only=auth,firestore,functions', `--project=${EMULATOR_PROJECT_ID}`];
  if (dataDirectory) flags.push('--export-on-exit', `--import=${dataDirectory}`);
  const logDescriptor = openSync(EMULATOR_LOG_FILE, 'w');
  return spawn('firebase', ['emulators:exec', ...flags, KEEP_ALIVE_COMMAND], {
    cwd: WORKING_DIRECTORY,
    // In its own process group, so that a repeated Ctrl-C cannot abort the export.
    detached: true,
    stdio: ['pipe', logDescriptor, logDescriptor],
    env: {
      ...process.env,
      EMULATOR_READY_FILE: READY_FILE,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      JAVA_TOOL_OPTIONS: `-Xmx1g -XX:+UseSerialGC ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      NO_UPDATE_NOTIFIER: '1',
      TMPDIR: temporaryDirectory,
    },
  });
}

/** Whether this checkout's emulators are already serving on `PORTS`. */
export async function areEmulatorsRunning(): Promise<boolean> {
  return existsSync(READY_FILE) && isPortInUse(PORTS.hub);
}

/** Rejects with a one-line message when a prerequisite is missing or a port is in use. */
export async function assertEmulatorsCanStart(): Promise<void> {
  assertPrerequisitesInstalled();
  await assertPortsAvailable(Object.values(omit(PORTS, ['web', 'benchWeb'])));
}

/** Runs the Auth, Firestore and Functions emulators until the script exits. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<RunningEmulators> {
  console.log('Starting the Firebase emulators…');
  rmSync(WORKING_DIRECTORY, { recursive: true, force: true });
  mkdirSync(WORKING_DIRECTORY, { recursive: true });
  const config = createEmulatorConfig(WORKING_DIRECTORY);
  writeFileSync(path.join(WORKING_DIRECTORY, 'firebase.json'), JSON.stringify(config, null, 2));

  const cliProcess = spawnFirebaseCli(options);
  const exitEvent = once(cliProcess, 'exit');
  registerCleanup(() => {
    console.log('Stopping the Firebase emulators…');
    cliProcess.stdin?.destroy();
    return exitEvent;
  });
  const termination = exitEvent.then(() => {
    throw new ScriptError(`The Firebase emulators exited. See ${EMULATOR_LOG_FILE}`);
  });

  await Promise.race([termination, pollUntil(areEmulatorsRunning)]);
  const areFunctionsLoaded = await warmUpFunctions();
  if (!areFunctionsLoaded)
    throw new ScriptError(`The functions failed to load. See ${EMULATOR_LOG_FILE}`);
  return { termination };
}
