import path from 'node:path';
import { firestore, functions } from '../../firebase.json';
import { ROOT_DIRECTORY } from '../paths';
import { LOOPBACK_HOST } from '../ports';
import { PORTS } from './environment';

/** Returns firebase.json, relocated to `configDirectory`, with the emulators on `PORTS`. */
export function createEmulatorConfig(configDirectory: string): object {
  const host = process.env.TIDELANE_EMULATOR_HOST ?? LOOPBACK_HOST;
  return {
    firestore: {
      rules: path.join(ROOT_DIRECTORY, firestore.rules),
      indexes: path.join(ROOT_DIRECTORY, firestore.indexes),
    },
    functions: {
      source: path.relative(configDirectory, path.join(ROOT_DIRECTORY, functions.source)),
      runtime: functions.runtime,
    },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
      functions: { host, port: PORTS.functions },
      hub: { host: LOOPBACK_HOST, port: PORTS.hub },
      logging: { host: LOOPBACK_HOST, port: PORTS.logging },
      eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
      tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
      ui: { enabled: false },
      // The security rule tests use a project id of their own.
      singleProjectMode: false,
    },
  };
}
