import type { Account } from '@tidelane/domain/commands/context';
import { NO_WORKSPACE_ID } from '@tidelane/domain/commands/protocol';
import type { Query } from '@tidelane/domain/data/query';
import type { Instant } from '@tidelane/domain/model/base';
import { WORKSPACE_COLLECTIONS } from '@tidelane/domain/model/collections';
import type { Member } from '@tidelane/domain/model/member';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { CommandDispatcher } from './CommandDispatcher';
import { DocumentStore } from './DocumentStore';
import { MembershipList } from './MembershipList';
import { Outbox } from './outbox/Outbox';
import { OutboxStorage } from './outbox/OutboxStorage';
import { OwnerWriteQueue } from './ownerWrites/OwnerWriteQueue';
import { CommandClient, type Transport } from './remote/CommandClient';
import { sendOwnerWrite } from './remote/sendOwnerWrite';
import { removeUserData, type KeyValueStorage } from './storage/KeyValueStorage';
import { SavedCopy } from './storage/SavedCopy';
import { WatchRegistry, type WatchHandle } from './watches/WatchRegistry';
import { WorkspaceSync } from './workspace/WorkspaceSync';

const ACCOUNT_SCOPE = 'account';
const LAST_WORKSPACE_NAME = 'last_workspace_id';

export interface SessionOptions {
  account: Account;
  firestore: Firestore;
  transport: Transport;
  storage: KeyValueStorage;
  getTime(): Instant;
}

export interface SessionState {
  workspace: WorkspaceSync | null;
  /** The membership whose loss closed the open workspace. */
  lostMembership: Member | null;
  /** Whether the device reports a network. */
  isOnline: boolean;
  /** Whether Firestore's listeners are connected. */
  isLinkUp: boolean;
}

/** Everything that one signed-in user reads and writes on this device. */
export class Session {
  readonly account: Account;
  readonly state = createStore<SessionState>(() => ({
    workspace: null,
    lostMembership: null,
    isOnline: true,
    isLinkUp: false,
  }));
  readonly documents = new DocumentStore();
  readonly outbox: Outbox;
  readonly commands: CommandDispatcher;
  readonly ownerWrites: OwnerWriteQueue;
  readonly memberships: MembershipList;
  readonly profileWatch: WatchHandle;
  isStopped = false;

  private readonly client: CommandClient;
  private readonly accountCopy: SavedCopy;
  private readonly accountWatches: WatchRegistry;

  constructor(private readonly options: SessionOptions) {
    const { account, firestore, transport, storage, getTime } = options;
    this.account = account;
    this.client = new CommandClient(transport, account.id, getTime);
    this.accountCopy = this.createSavedCopy(ACCOUNT_SCOPE);
    this.accountWatches = new WatchRegistry(firestore, this.documents, this.accountCopy);
    this.profileWatch = this.accountWatches.watchDocument('users', { id: account.id });
    this.outbox = new Outbox(new OutboxStorage(storage, account.id));
    this.commands = new CommandDispatcher({
      account,
      getTime,
      outbox: this.outbox,
      documents: this.documents,
      client: this.client,
      getWorkspaceId: () => this.state.getState().workspace?.id ?? NO_WORKSPACE_ID,
    });
    this.ownerWrites = new OwnerWriteQueue({
      userId: account.id,
      storage,
      documents: this.documents,
      sendWrite: write => sendOwnerWrite(firestore, write),
    });
    this.memberships = new MembershipList({
      firestore,
      userId: account.id,
      savedCopy: this.accountCopy,
      onLinkChange: isLinkUp => this.state.setState({ isLinkUp }),
      onMembershipLost: membership => this.removeWorkspaceCopy(membership),
    });
  }

  /** Restores the outbox and the last workspace from the device, then starts to sync. */
  async start(): Promise<void> {
    const [savedValues] = await Promise.all([
      this.accountCopy.readValues([LAST_WORKSPACE_NAME]),
      this.outbox.restoreEntries(this.options.getTime()),
      this.ownerWrites.restoreWrites(),
      this.memberships.restoreMemberships(),
      this.profileWatch.restored,
    ]);
    if (this.isStopped) return;
    const { memberships } = this.memberships.store.getState();
    const lastMembership = memberships?.find(
      ({ workspace_id }) => workspace_id === savedValues?.[0],
    );
    this.memberships.startListening();
    // Sending waits for the saved copy, so that an applied command has documents to confirm.
    if (lastMembership) await this.openWorkspace(lastMembership.workspace_id).restored;
    this.commands.sender.setEnabled(this.state.getState().isOnline);
  }

  openWorkspace(workspaceId: string): WorkspaceSync {
    const current = this.state.getState().workspace;
    if (current?.id === workspaceId) return current;
    this.resetWorkspace(workspaceId);
    const workspace = new WorkspaceSync({
      workspaceId,
      firestore: this.options.firestore,
      documents: this.documents,
      savedCopy: this.createSavedCopy(workspaceId),
      fetchServerTime: () => this.client.fetchServerTime(),
      onAccessDenied: () => this.memberships.dropMembership(workspaceId),
    });
    this.state.setState({ workspace, lostMembership: null });
    return workspace;
  }

  closeWorkspace(): void {
    this.resetWorkspace(null);
    this.state.setState({ workspace: null });
  }

  /** Keeps the result of `query` in `documents`, live and readable offline, until released. */
  watchQuery(query: Query): WatchHandle {
    const { workspace } = this.state.getState();
    const isWorkspaceData = workspace && WORKSPACE_COLLECTIONS.includes(query.collection);
    return (isWorkspaceData ? workspace.watches : this.accountWatches).watchQuery(query);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.state.getState().isOnline) return;
    this.state.setState({ isOnline });
    // Firestore's own back-off would delay a reconnect by up to a minute.
    void (isOnline ? enableNetwork : disableNetwork)(this.options.firestore);
    this.commands.sender.setEnabled(isOnline);
    if (isOnline) this.state.getState().workspace?.refetchTasks();
  }

  /** Writes what is waiting to be saved, as before the app is suspended. */
  flushSaves(): Promise<void> {
    this.accountWatches.flushSaves();
    this.state.getState().workspace?.flushSaves();
    return this.outbox.flushSave();
  }

  /** Ends all listening and sending. The outbox and the saved copies stay on the device. */
  stop(): void {
    if (this.isStopped) return;
    this.isStopped = true;
    this.commands.sender.stop();
    this.ownerWrites.stop();
    this.memberships.stopListening();
    this.accountWatches.stopAll();
    const { workspace, isOnline } = this.state.getState();
    workspace?.stop();
    if (!isOnline) void enableNetwork(this.options.firestore);
  }

  /** Stops the session and removes all of the user's data from the device, the outbox included. */
  async eraseDeviceData(): Promise<void> {
    this.stop();
    await Promise.all([this.outbox.flushSave(), this.ownerWrites.flushSave()]);
    await removeUserData(this.options.storage, this.account.id);
  }

  private resetWorkspace(workspaceId: string | null): void {
    this.state.getState().workspace?.stop();
    this.documents.setWorkspace(workspaceId);
    void this.accountCopy.writeValues({ [LAST_WORKSPACE_NAME]: workspaceId });
  }

  private removeWorkspaceCopy(membership: Member): void {
    if (this.state.getState().workspace?.id === membership.workspace_id) {
      this.closeWorkspace();
      this.state.setState({ lostMembership: membership });
    }
    void this.createSavedCopy(membership.workspace_id).removeAll();
  }

  private createSavedCopy(scope: string): SavedCopy {
    return new SavedCopy(this.options.storage, this.options.account.id, scope);
  }
}
