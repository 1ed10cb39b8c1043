import '../data/loadEmulatorEnvironment';
import { queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import { isRetryable } from '@tidelane/sync/outbox/OutboxEntry';
import { uniq } from 'es-toolkit';
import { runJob } from '../../backend/src/jobs/runJob';
import { fetchDocuments } from '../data/server';
import { disposeTestDevices } from '../data/testDevice';
import { pollUntil } from '../process/pollUntil';
import { hasViolations, type Check } from './Check';
import { checkClients } from './checkClients';
import { checkCommands } from './checkCommands';
import { checkDocuments } from './checkDocuments';
import { createClients } from './createClients';
import { FaultyNetwork } from './FaultyNetwork';
import { runRounds } from './runRounds';
import { fetchServerState, type ServerState } from './serverState';
import type { SoakSettings } from './settings';
import type { SoakClient } from './SoakClient';
import type { SoakLog } from './SoakLog';

/** Runs the clients against the emulators, then tests the invariants. Rejects after `timeoutMs`. */
export async function runSoak(settings: SoakSettings, log: SoakLog): Promise<Check[]> {
  const { commandCount, hasFunctionsRestart, timeoutMs } = settings;
  const signal = AbortSignal.timeout(timeoutMs);
  const network = new FaultyNetwork(settings, log);

  async function restartFunctionsHalfway(): Promise<void> {
    await pollUntil(() => signal.aborted || log.recordsById.size >= commandCount / 2);
    signal.throwIfAborted();
    await network.restartFunctions(signal);
  }

  try {
    const clients = await createClients(settings, network, log);
    await Promise.all([
      runRounds(clients, settings, log, signal),
      hasFunctionsRestart && restartFunctionsHalfway(),
    ]);
    await drainOutboxes(clients, network, signal);
    await finishJobs(clients, signal);

    const server = await fetchServerState(clients);
    await waitForListeners(clients, server);
    return [
      ...checkCommands(log.listRecords(), clients, server),
      checkClients(clients, server),
      ...checkDocuments(server),
    ];
  } finally {
    await disposeTestDevices();
  }
}

/** Also retries the commands that were set aside after server failures, as their users would. */
function drainOutboxes(
  clients: SoakClient[],
  network: FaultyNetwork,
  signal: AbortSignal,
): Promise<void> {
  const outboxes = clients.map(client => client.device.session.outbox);
  return pollUntil(() => {
    signal.throwIfAborted();
    for (const outbox of outboxes) {
      const entry = outbox.store.getState().entries.find(isRetryable);
      if (entry) outbox.retryEntry(entry);
    }
    return (
      network.activeRequestCount === 0 &&
      outboxes.every(outbox => outbox.listPending().length === 0)
    );
  });
}

/** Does the work of the scheduled function `resumeJobs`, which the emulators do not trigger. */
async function finishJobs(clients: SoakClient[], signal: AbortSignal): Promise<void> {
  for (const workspaceId of uniq(clients.map(client => client.workspaceId))) {
    await pollUntil(async () => {
      signal.throwIfAborted();
      const jobs = await fetchDocuments(queryByWorkspace('jobs', workspaceId));
      for (const job of jobs) await runJob(job.id);
      return jobs.length === 0;
    });
  }
}

/** Ignores a timeout, because `checkClients` then reports the differences. */
async function waitForListeners(clients: SoakClient[], server: ServerState): Promise<void> {
  await Promise.allSettled(
    clients.map(client =>
      client.device.waitForTables(() => !hasViolations(checkClients([client], server))),
    ),
  );
}
