import { Refusal } from '@tidelane/domain/commands/Refusal';
import type { Query } from '@tidelane/domain/data/query';
import { queryByTask, queryByUser } from '@tidelane/domain/data/scopeQueries';
import type { Task } from '@tidelane/domain/model/task';
import type { WatchHandle } from '@tidelane/sync/watches/WatchRegistry';
import { delay } from 'es-toolkit';
import type { SeededRandom } from '../data/random';
import type { TestDevice } from '../data/testDevice';
import { generateCommand } from './generateCommand';
import type { SoakLog } from './SoakLog';

const TASK_CONTENT = [
  'subtasks',
  'checklist_items',
  'comments',
  'attachments',
  'plans',
  'time_entries',
] as const;
const MAX_BURST_SIZE = 12;
const POLL_INTERVAL_MS = 50;
const LINK_TIMEOUT_MS = 8_000;

/** Each probability applies once per burst of commands. */
const OFFLINE_PROBABILITY = 0.05;
const CRASH_PROBABILITY = 0.05;
const NAVIGATION_PROBABILITY = 0.15;

/** One user's phone. It issues bursts of commands, with one task open at a time. */
export class SoakClient {
  private openedTask: Task | undefined;
  private watchHandles: WatchHandle[] = [];
  private lastLinkTime = Date.now();

  constructor(
    readonly device: TestDevice,
    readonly workspaceId: string,
    private readonly random: SeededRandom,
    private readonly log: SoakLog,
  ) {}

  /** Issues commands until all clients together have issued `commandCount`. */
  async issueCommands(commandCount: number, signal: AbortSignal): Promise<void> {
    this.lastLinkTime = Date.now();
    while (this.log.recordsById.size < commandCount && !signal.aborted) {
      if (this.canIssueCommands()) await this.issueBurst(commandCount - this.log.recordsById.size);
      await this.recoverStream();
      await delay(POLL_INTERVAL_MS);
    }
  }

  /** Lists the queries that the screens watch in addition to the workspace copy. */
  listWatchedQueries(): Query[] {
    const task = this.openedTask;
    const contentQueries = task
      ? TASK_CONTENT.map(collection => queryByTask(collection, task))
      : [];
    return [queryByUser('state', this.device.account.id), ...contentQueries];
  }

  /** The emulator sometimes corrupts a gRPC stream, after which the SDK backs off for a minute. */
  private async recoverStream(): Promise<void> {
    if (this.device.session.state.getState().isLinkUp) this.lastLinkTime = Date.now();
    if (Date.now() - this.lastLinkTime < LINK_TIMEOUT_MS) return;
    this.lastLinkTime = Date.now();
    await this.device.reopenStream();
  }

  private canIssueCommands(): boolean {
    const { session, tables, account } = this.device;
    return (
      session.outbox.listPending().length === 0 && tables.members.get(account.id)?.role !== 'viewer'
    );
  }

  private async issueBurst(maxSize: number): Promise<void> {
    const { device, random, log } = this;
    const isOffline = random.nextFraction() < OFFLINE_PROBABILITY;
    device.session.setOnline(!isOffline);
    if (random.nextFraction() < NAVIGATION_PROBABILITY) this.openRandomTask();

    const burstSize = Math.min(maxSize, random.nextInteger(1, MAX_BURST_SIZE));
    for (let index = 0; index < burstSize; index++) this.dispatchCommand();

    if (random.nextFraction() < CRASH_PROBABILITY) {
      log.faultCounts['client crashes'] += 1;
      await delay(random.nextInteger(0, 100));
      await device.crashAndRestart({ isOnline: !isOffline });
      this.renewWatches();
    }
    if (isOffline) {
      log.faultCounts['offline periods'] += 1;
      await delay(random.nextInteger(200, 3_000));
      device.session.setOnline(true);
    }
  }

  private dispatchCommand(): void {
    if (!this.findOpenedTask()) this.openRandomTask();
    const command = generateCommand(this.random, this.device.tables, this.findOpenedTask());
    try {
      const id = this.device.commands.dispatch(command.type, command.payload);
      this.log.recordCommand({ ...command, id });
    } catch (error) {
      // A command that the phone refuses is never queued, so it does not count.
      if (!(error instanceof Refusal)) throw error;
    }
  }

  /** Returns the current state of the opened task, unless it has left the board. */
  private findOpenedTask(): Task | undefined {
    const task = this.openedTask && this.device.tables.tasks.get(this.openedTask.id);
    return task?.archived ? undefined : task;
  }

  private openRandomTask(): void {
    const tasks = [...this.device.tables.tasks.values()].filter(task => !task.archived);
    this.openedTask = tasks.length > 0 ? this.random.pickItem(tasks) : undefined;
    this.renewWatches();
  }

  private renewWatches(): void {
    const previousHandles = this.watchHandles;
    this.watchHandles = this.listWatchedQueries().map(query =>
      this.device.session.watchQuery(query),
    );
    previousHandles.forEach(handle => handle.release());
  }
}
