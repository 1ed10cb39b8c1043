import type { Command, CommandOutcome } from '@tidelane/domain/commands/protocol';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import { getWriteName } from '@tidelane/domain/data/write';
import { LIMITS } from '@tidelane/domain/limits';
import type { AppliedOutcome } from '@tidelane/domain/model/receipt';
import { takeWhile } from 'es-toolkit';
import { getRetryDelay } from '../backoff';
import type { DocumentStore } from '../DocumentStore';
import type { CommandClient } from '../remote/CommandClient';
import type { Outbox } from './Outbox';
import { listWithDependents, type OutboxEntry, type OutboxError } from './OutboxEntry';

/** A command is set aside after the server has failed on it this many times in a row. */
const MAX_SERVER_FAILURES = 4;

const FAILED_ERROR: OutboxError = {
  code: 'failed',
  message: 'The server could not save this change.',
};

export interface OutboxSenderOptions {
  outbox: Outbox;
  documents: DocumentStore;
  client: CommandClient;
  onOutcome(command: Command, outcome: CommandOutcome): void;
}

/** Sends the pending commands in order, one batch at a time, and records their outcomes. */
export class OutboxSender {
  private isEnabled = false;
  private isSending = false;
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private networkFailureCount = 0;
  private serverFailureCount = 0;

  constructor(private readonly options: OutboxSenderOptions) {}

  /** Enabling also ends a back-off, so that a reconnect sends at once. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.endBackoff();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  async sendPending(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    try {
      while (this.isEnabled && !this.isStopped && this.retryTimer === undefined) {
        const batch = takeBatch(this.options.outbox.listPending());
        if (batch.length === 0) break;
        await this.sendBatch(batch);
      }
    } finally {
      this.isSending = false;
    }
  }

  private async sendBatch(batch: OutboxEntry[]): Promise<void> {
    const outcomes = await this.options.client
      .sendCommands(batch.map(entry => entry.command))
      .catch((error): CommandOutcome[] | null =>
        error instanceof Refusal ? [{ status: 'failed' }] : null,
      );
    if (this.isStopped) return;
    if (outcomes === null) {
      this.networkFailureCount += 1;
      this.startBackoff(this.networkFailureCount);
      return;
    }
    this.networkFailureCount = 0;
    this.recordOutcomes(batch, outcomes);
    const failedEntry = batch[outcomes.findIndex(outcome => outcome.status === 'failed')];
    if (failedEntry) this.recordServerFailure(failedEntry);
  }

  private recordOutcomes(batch: OutboxEntry[], outcomes: CommandOutcome[]): void {
    const answers = batch.flatMap((entry, index) => {
      const outcome = outcomes[index];
      return outcome && outcome.status !== 'failed' ? [{ entry, outcome }] : [];
    });
    if (answers.length === 0) return;
    this.serverFailureCount = 0;

    const applied: OutboxEntry[] = [];
    const refused: OutboxEntry[] = [];
    for (const { entry, outcome } of answers) {
      if (outcome.status === 'applied') {
        this.confirmWrites(entry, outcome);
        applied.push(entry);
      } else {
        refused.push({ ...entry, error: { code: outcome.code, message: outcome.message } });
      }
    }
    this.options.outbox.updateEntries(refused, applied);
    answers.forEach(({ entry, outcome }) => this.options.onOutcome(entry.command, outcome));
  }

  /** Keeps only the predicted writes to documents that the server wrote too. */
  private confirmWrites(entry: OutboxEntry, outcome: AppliedOutcome): void {
    const writtenNames = new Set(outcome.written);
    const writes = entry.writes.filter(write => writtenNames.has(getWriteName(write)));
    this.options.documents.confirmWrites(writes, outcome.revision);
  }

  private recordServerFailure(entry: OutboxEntry): void {
    this.serverFailureCount += 1;
    if (this.serverFailureCount < MAX_SERVER_FAILURES) {
      this.startBackoff(this.serverFailureCount);
      return;
    }
    this.serverFailureCount = 0;
    const { outbox } = this.options;
    const failedEntries = listWithDependents(entry, outbox.listPending());
    outbox.updateEntries(
      failedEntries.map(failedEntry => ({ ...failedEntry, error: FAILED_ERROR })),
      [],
    );
  }

  private startBackoff(failureCount: number): void {
    this.retryTimer = setTimeout(() => this.endBackoff(), getRetryDelay(failureCount));
  }

  private endBackoff(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    void this.sendPending();
  }
}

/** Takes the leading entries that fit one request, and always at least one. */
function takeBatch(entries: OutboxEntry[]): OutboxEntry[] {
  let batchLength = 0;
  return takeWhile(entries.slice(0, LIMITS.commandsPerBatch), entry => {
    const isFirst = batchLength === 0;
    batchLength += JSON.stringify(entry.command).length;
    return isFirst || batchLength <= LIMITS.batchLength;
  });
}
