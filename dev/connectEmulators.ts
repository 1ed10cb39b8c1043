import type { FirebaseClient } from '@tidelane/sync/firebaseClient';
import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { EMULATOR_PROJECT_ID } from './emulators/projectId';

export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: EMULATOR_PROJECT_ID,
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
} satisfies FirebaseOptions;

export interface EmulatorAddress {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

/** Points `client` at the emulators. Call it before `client` makes its first request. */
export function connectEmulators(
  client: FirebaseClient,
  { host, authPort, firestorePort, functionsPort }: EmulatorAddress,
): void {
  connectAuthEmulator(client.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, firestorePort);
  liteSdk.connectFirestoreEmulator(liteSdk.getFirestore(client.firestore.app), host, firestorePort);
  connectFunctionsEmulator(client.functions, host, functionsPort);
}
