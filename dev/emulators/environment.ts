import type { EmulatorAddress } from '../connectEmulators';
import { DEFAULT_PORT_BASE, getPorts, LOOPBACK_HOST } from '../ports';
import { EMULATOR_PROJECT_ID } from './projectId';

/** The ports selected by `TIDELANE_PORT_BASE`. */
export const PORTS = getPorts(Number(process.env.TIDELANE_PORT_BASE ?? DEFAULT_PORT_BASE));

export const WEB_URL = `http://${LOOPBACK_HOST}:${PORTS.web}`;

/** The `connectEmulators` argument for client SDKs that run in Node. */
export const EMULATOR_ADDRESS: EmulatorAddress = {
  host: LOOPBACK_HOST,
  authPort: PORTS.auth,
  firestorePort: PORTS.firestore,
  functionsPort: PORTS.functions,
};

/** Points the Admin SDK at the emulators, in this process and its child processes. */
export function applyEmulatorEnvironment(): void {
  process.env.GCLOUD_PROJECT = EMULATOR_PROJECT_ID;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
