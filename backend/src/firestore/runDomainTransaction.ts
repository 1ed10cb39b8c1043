import { Transaction } from '@tidelane/domain/data/Transaction';
import type { Instant } from '@tidelane/domain/model/base';
import { commitWrites } from './commitWrites';
import { database } from './database';
import { TransactionReader } from './TransactionReader';

/** Runs synchronous domain `logic` in a Firestore transaction and commits its writes. */
export function runDomainTransaction<Result>(
  logic: (transaction: Transaction, now: Instant) => Result,
): Promise<Result> {
  return database.runTransaction(async firestoreTransaction => {
    const reader = new TransactionReader(firestoreTransaction);
    const now = Date.now();
    const { transaction, result } = await reader.runLogic(() => {
      const attempt = new Transaction(reader, now);
      return { transaction: attempt, result: logic(attempt, now) };
    });
    commitWrites(firestoreTransaction, transaction.listWrites(), transaction.getNextRevision());
    return result;
  });
}
