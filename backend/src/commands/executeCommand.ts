import { applyCommand, type CommandEnvironment } from '@tidelane/domain/commands/applyCommand';
import type { Account } from '@tidelane/domain/commands/context';
import { parseCommand, type ParsedCommand } from '@tidelane/domain/commands/parseCommand';
import type { Command, CommandOutcome } from '@tidelane/domain/commands/protocol';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import { getWriteName, type Write } from '@tidelane/domain/data/write';
import { RETENTION_MS } from '@tidelane/domain/limits';
import type { Receipt, RefusedOutcome } from '@tidelane/domain/model/receipt';
import * as logger from 'firebase-functions/logger';
import { commitWrites } from '../firestore/commitWrites';
import { database } from '../firestore/database';
import { TransactionReader } from '../firestore/TransactionReader';
import { listLikelyReads } from './listLikelyReads';

/** Keeps a receipt well below Firestore's document limit of 1 MiB. */
const MAX_STORED_OUTCOME_LENGTH = 300_000;

interface Decision {
  outcome: Receipt['outcome'];
  writes: Write[];
}

/** Commits the effect of `command` and its receipt together. A repeated id returns its receipt. */
export async function executeCommand(command: Command, account: Account): Promise<CommandOutcome> {
  try {
    return await commitCommand(parseCommand(command), account);
  } catch (error) {
    if (error instanceof Refusal) return convertRefusal(error);
    logger.error(`Command ${command.id} of type ${command.type} failed`, error);
    return { status: 'failed' };
  }
}

function commitCommand(command: ParsedCommand, account: Account): Promise<CommandOutcome> {
  const key = { user_id: account.id, id: command.id };
  return database.runTransaction(async transaction => {
    const reader = new TransactionReader(transaction);
    await reader.loadPaths(listLikelyReads(command, account.id));
    const [receipt] = reader.getMany('receipts', [key]);
    if (receipt) return receipt.outcome;

    const environment = { reader, account, now: Date.now(), isServer: true };
    const { outcome, writes } = await reader.runLogic(() => decideCommand(command, environment));
    if (outcome.status === 'applied') commitWrites(transaction, writes, outcome.revision);
    // A refusal gets a receipt too: a delayed duplicate must not pass once the data has changed.
    const fields = { ...key, outcome: trimOutcome(outcome), expires_at: Date.now() + RETENTION_MS };
    commitWrites(transaction, [{ kind: 'create', collection: 'receipts', key, fields }], 1);
    return outcome;
  });
}

function decideCommand(command: ParsedCommand, environment: CommandEnvironment): Decision {
  try {
    const { transaction, result = null } = applyCommand(command, environment);
    const writes = transaction.listWrites();
    const revision = transaction.getNextRevision();
    return {
      writes,
      outcome: { status: 'applied', revision, written: writes.map(getWriteName), result },
    };
  } catch (error) {
    if (error instanceof Refusal) return { writes: [], outcome: convertRefusal(error) };
    throw error;
  }
}

function convertRefusal({ code, message }: Refusal): RefusedOutcome {
  return { status: 'refused', code, message };
}

function trimOutcome(outcome: Receipt['outcome']): Receipt['outcome'] {
  const isOversized =
    outcome.status === 'applied' && JSON.stringify(outcome).length > MAX_STORED_OUTCOME_LENGTH;
  return isOversized ? { ...outcome, written: [], result: null } : outcome;
}
