import { readFileSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { functions } from '../../firebase.json';
import { EMULATOR_LOG_FILE } from '../emulators/launcher';
import { ROOT_DIRECTORY } from '../paths';
import { pollUntil } from '../process/pollUntil';

const BUNDLE_FILE = path.join(ROOT_DIRECTORY, functions.source, 'index.js');

function countLoads(): number {
  return readFileSync(EMULATOR_LOG_FILE, 'utf8').split('Loaded functions definitions').length - 1;
}

/** Touches the functions bundle, upon which the emulator replaces its worker processes. */
export async function reloadFunctions(signal: AbortSignal): Promise<void> {
  const initialLoadCount = countLoads();
  utimesSync(BUNDLE_FILE, new Date(), new Date());
  await pollUntil(() => signal.aborted || countLoads() > initialLoadCount);
}
