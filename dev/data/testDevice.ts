import type { Tables } from '@tidelane/sync/DocumentStore';
import type { FirebaseClient } from '@tidelane/sync/firebaseClient';
import { createTransport, type Transport } from '@tidelane/sync/remote/CommandClient';
import { Session } from '@tidelane/sync/Session';
import { waitForState } from '@tidelane/sync/waitForState';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import type { StoreApi } from 'zustand/vanilla';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectEmulators';
import { EMULATOR_ADDRESS } from '../emulators/environment';
import { MemoryStorage } from './MemoryStorage';
import type { TestAccount } from './testAccount';

const WAIT_TIMEOUT_MS = 45_000;
const RECONNECT_INTERVAL_MS = 8_000;

export interface TestDeviceOptions {
  storage?: MemoryStorage;
  /** Wraps the real transport, to inject faults. */
  wrapTransport?(transport: Transport): Transport;
  clockOffsetMs?: number;
}

/** The real sync package, signed in to the emulators, as one phone without its screens. */
export class TestDevice {
  readonly storage: MemoryStorage;
  clockOffsetMs: number;
  session: Session;

  constructor(
    readonly account: TestAccount,
    readonly firebase: FirebaseClient,
    private readonly options: TestDeviceOptions,
  ) {
    this.storage = options.storage ?? new MemoryStorage();
    this.clockOffsetMs = options.clockOffsetMs ?? 0;
    this.session = this.createSession();
  }

  /** What the screens would show. */
  get tables(): Tables {
    return this.session.documents.tables.getState();
  }

  get commands(): Session['commands'] {
    return this.session.commands;
  }

  waitForTables(predicate: (tables: Tables) => boolean): Promise<void> {
    return this.waitForState(this.session.documents.tables, predicate);
  }

  /**
   * The emulator sometimes corrupts a gRPC stream, after which the Node SDK backs off for a minute.
   * A long wait therefore opens a new stream.
   */
  async waitForState<State>(
    store: StoreApi<State>,
    predicate: (state: State) => boolean,
  ): Promise<void> {
    const timer = setInterval(() => void this.reopenStream(), RECONNECT_INTERVAL_MS);
    await waitForState(store, predicate, WAIT_TIMEOUT_MS).finally(() => clearInterval(timer));
  }

  async reopenStream(): Promise<void> {
    await disableNetwork(this.firebase.firestore);
    if (this.session.state.getState().isOnline) await enableNetwork(this.firebase.firestore);
  }

  /** Resolves once the workspace is loaded. */
  async openWorkspace(workspaceId: string): Promise<void> {
    const { status } = this.session.openWorkspace(workspaceId);
    await this.waitForState(status, state => state.isStructureLoaded && state.areTasksLoaded);
  }

  /** Closes the app and starts it again on the same storage. */
  async restart({ isOnline = true } = {}): Promise<void> {
    this.session.stop();
    await this.session.flushSaves();
    await this.startSession(isOnline);
  }

  /** Like `restart`, but loses whatever the app has not written to storage yet. */
  async crashAndRestart({ isOnline = true } = {}): Promise<void> {
    const savedValues = new Map(this.storage.values);
    this.session.stop();
    await this.session.flushSaves();
    this.storage.values = savedValues;
    await this.startSession(isOnline);
  }

  async dispose(): Promise<void> {
    this.session.stop();
    await deleteApp(this.firebase.auth.app);
  }

  private startSession(isOnline: boolean): Promise<void> {
    this.session = this.createSession();
    this.session.setOnline(isOnline);
    return this.session.start();
  }

  private createSession(): Session {
    const transport = createTransport(this.firebase.functions);
    return new Session({
      account: { id: this.account.id, email: this.account.email, isEmailVerified: true },
      firestore: this.firebase.firestore,
      transport: this.options.wrapTransport?.(transport) ?? transport,
      storage: this.storage,
      getTime: () => Date.now() + this.clockOffsetMs,
    });
  }
}

const openDevices: TestDevice[] = [];

/** Signs `account` in on a new device and loads the workspace. Pair it with `disposeTestDevices`. */
export async function createTestDevice(
  account: TestAccount,
  workspaceId: string,
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  const firebase = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(firebase, EMULATOR_ADDRESS);
  await signInWithEmailAndPassword(firebase.auth, account.email, account.password);

  const device = new TestDevice(account, firebase, options);
  openDevices.push(device);
  await device.session.start();
  await device.openWorkspace(workspaceId);
  return device;
}

export async function disposeTestDevices(): Promise<void> {
  await Promise.all(openDevices.splice(0).map(device => device.dispose()));
}
