import { applyCommand } from '@tidelane/domain/commands/applyCommand';
import type { Account } from '@tidelane/domain/commands/context';
import { parseCommand } from '@tidelane/domain/commands/parseCommand';
import type { Command, CommandOutcome } from '@tidelane/domain/commands/protocol';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import type {
  CommandPayload,
  CommandResult,
  CommandType,
} from '@tidelane/domain/commands/registry';
import type { Write } from '@tidelane/domain/data/write';
import type { Instant } from '@tidelane/domain/model/base';
import type { Collection } from '@tidelane/domain/model/collections';
import { v4 as createUuid } from 'uuid';
import type { DocumentStore } from './DocumentStore';
import type { Outbox } from './outbox/Outbox';
import { isPending } from './outbox/OutboxEntry';
import { OutboxSender } from './outbox/OutboxSender';
import type { CommandClient } from './remote/CommandClient';
import { waitForState } from './waitForState';

const DRAIN_TIMEOUT_MS = 30_000;

/** A phone runs no jobs, and lacks the totals that a time entry adds to. */
const UNPREDICTED_COLLECTIONS: Collection[] = ['jobs', 'time_totals'];

export type OutcomeListener = (command: Command, outcome: CommandOutcome) => void;

export interface CommandOptions {
  /** Defaults to the open workspace. */
  workspaceId?: string;
  /** Pass the same id again to repeat a command without applying it twice. */
  commandId?: string;
  /** Keeps a command that the phone itself refuses in the outbox, with its typed text. */
  isKeptOnRefusal?: boolean;
}

export interface CommandDispatcherOptions {
  account: Account;
  outbox: Outbox;
  documents: DocumentStore;
  client: CommandClient;
  getTime(): Instant;
  getWorkspaceId(): string;
}

/** The phone's side of the write path. */
export class CommandDispatcher {
  readonly sender: OutboxSender;
  private readonly outcomeListeners = new Set<OutcomeListener>();
  private actionId: string | undefined;

  constructor(private readonly options: CommandDispatcherOptions) {
    const { outbox, documents } = options;
    this.sender = new OutboxSender({
      ...options,
      onOutcome: (command, outcome) => this.emitOutcome(command, outcome),
    });
    outbox.store.subscribe((state, previousState) => {
      if (state.entries === previousState.entries) return;
      documents.setPendingWrites(outbox.listPending().flatMap(entry => entry.writes));
      void this.sender.sendPending();
    });
  }

  /**
   * Applies a command to the local copy at once and queues it for the server. Returns its id, or
   * throws a `Refusal` and queues nothing.
   */
  dispatch<Type extends CommandType>(
    type: Type,
    payload: CommandPayload<Type>,
    options: CommandOptions = {},
  ): string {
    const command = {
      ...this.createCommand(type, payload, options),
      action_id: this.getActionId(),
    };
    try {
      this.options.outbox.appendCommand(command, this.predictWrites(command));
      return command.id;
    } catch (error) {
      if (options.isKeptOnRefusal && error instanceof Refusal) {
        this.options.outbox.appendCommand(command, [], {
          code: error.code,
          message: error.message,
        });
      }
      throw error;
    }
  }

  /**
   * Runs a command on the server only, after the queued ones. Rejects with a `Refusal`, or with
   * another error when the server cannot be reached or fails.
   */
  async execute<Type extends CommandType>(
    type: Type,
    payload: CommandPayload<Type>,
    options: CommandOptions = {},
  ): Promise<CommandResult<Type>> {
    const command = this.createCommand(type, payload, options);
    parseCommand(command);
    await this.waitUntilSent();
    const [outcome] = await this.options.client.sendCommands([command]);
    if (outcome?.status === 'refused') throw new Refusal(outcome.code, outcome.message);
    if (outcome?.status !== 'applied')
      throw new Error(`The server failed on command ${command.id} of type ${type}`);
    this.emitOutcome(command, outcome);
    return outcome.result as CommandResult<Type>;
  }

  /** Resolves once no command is pending. */
  waitUntilSent(timeoutMs = DRAIN_TIMEOUT_MS): Promise<void> {
    return waitForState(
      this.options.outbox.store,
      ({ entries }) => !entries.some(isPending),
      timeoutMs,
    );
  }

  /** Reports every applied command, and every queued command that the server refuses. */
  subscribeToOutcomes(listener: OutcomeListener): () => void {
    this.outcomeListeners.add(listener);
    return () => this.outcomeListeners.delete(listener);
  }

  /** Returns the same id throughout one synchronous run, such as the chunks of a bulk edit. */
  private getActionId(): string {
    this.actionId ??= createUuid();
    void Promise.resolve().then(() => (this.actionId = undefined));
    return this.actionId;
  }

  private predictWrites(command: Command): Write[] {
    const { account, documents } = this.options;
    const environment = {
      reader: documents.reader,
      account,
      now: command.issued_at,
      isServer: false,
    };
    const { transaction } = applyCommand(parseCommand(command), environment);
    return transaction
      .listWrites()
      .filter(write => !UNPREDICTED_COLLECTIONS.includes(write.collection));
  }

  private emitOutcome(command: Command, outcome: CommandOutcome): void {
    this.outcomeListeners.forEach(listener => listener(command, outcome));
  }

  private createCommand(type: CommandType, payload: unknown, options: CommandOptions): Command {
    return {
      id: options.commandId ?? createUuid(),
      type,
      workspace_id: options.workspaceId ?? this.options.getWorkspaceId(),
      issued_at: this.options.getTime(),
      // The prediction uses the same JSON that is saved and sent.
      payload: JSON.parse(JSON.stringify(payload)),
    };
  }
}
