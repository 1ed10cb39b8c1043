import './loadEmulatorEnvironment';
import { commitWrites } from '../../backend/src/firestore/commitWrites';
import { evaluateLogic, type DomainLogic } from '../../backend/src/firestore/runDomainTransaction';
import { database } from './server';

/**
 * Commits the writes of `logic` without locking what it reads. The emulator locks far more than a
 * query selects, so the seeds of parallel tests would deadlock.
 */
export async function runSeedLogic<Result>(logic: DomainLogic<Result>): Promise<Result> {
  const { result, writes, revision } = await database.runTransaction(
    transaction => evaluateLogic(transaction, logic),
    { readOnly: true },
  );
  await database.runTransaction(async transaction => commitWrites(transaction, writes, revision));
  return result;
}
