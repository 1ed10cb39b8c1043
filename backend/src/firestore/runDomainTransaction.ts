import { Transaction } from '@tidelane/domain/data/Transaction';
import type { Write } from '@tidelane/domain/data/write';
import type { Instant } from '@tidelane/domain/model/base';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import { commitWrites } from './commitWrites';
import { database } from './database';
import { TransactionReader } from './TransactionReader';

export type DomainLogic<Result> = (transaction: Transaction, now: Instant) => Result;

interface Evaluation<Result> {
  result: Result;
  writes: Write[];
  revision: number;
}

/** Runs `logic` on reads made in `firestoreTransaction`, and commits nothing. */
export function evaluateLogic<Result>(
  firestoreTransaction: FirestoreTransaction,
  logic: DomainLogic<Result>,
): Promise<Evaluation<Result>> {
  const reader = new TransactionReader(firestoreTransaction);
  const now = Date.now();
  return reader.runLogic(() => {
    const transaction = new Transaction(reader, now);
    const result = logic(transaction, now);
    return { result, writes: transaction.listWrites(), revision: transaction.getNextRevision() };
  });
}

/** Runs synchronous domain `logic` in a Firestore transaction and commits its writes. */
export function runDomainTransaction<Result>(logic: DomainLogic<Result>): Promise<Result> {
  return database.runTransaction(async transaction => {
    const { result, writes, revision } = await evaluateLogic(transaction, logic);
    commitWrites(transaction, writes, revision);
    return result;
  });
}
