import { range } from 'es-toolkit';
import { LOOPBACK_HOST } from '../ports';
import { PORTS } from './environment';
import { EMULATOR_PROJECT_ID } from './projectId';

const CALLABLE_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/executeCommands`;

/** The emulator starts one worker process per concurrent request. */
const WORKER_COUNT = 2;

/**
 * Starts the command callable's workers with unauthenticated requests, which write nothing.
 * Resolves to false when the emulator has not loaded the callable.
 */
export async function warmUpFunctions(): Promise<boolean> {
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  };
  const responses = await Promise.all(range(WORKER_COUNT).map(() => fetch(CALLABLE_URL, request)));
  return responses.every(response => response.status !== 404);
}
