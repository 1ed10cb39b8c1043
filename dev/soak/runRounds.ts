import { groupBy, Semaphore } from 'es-toolkit';
import type { SoakSettings } from './settings';
import type { SoakClient } from './SoakClient';
import type { SoakLog } from './SoakLog';

const COMMANDS_PER_ROUND = 200;

/**
 * Connects each workspace's clients for one round at a time, until all commands are issued. A round
 * ends with commands still queued or in flight. Every client is online afterward.
 */
export async function runRounds(
  clients: SoakClient[],
  { commandCount, maxOnlineWorkspaces }: SoakSettings,
  log: SoakLog,
  signal: AbortSignal,
): Promise<void> {
  const semaphore = new Semaphore(maxOnlineWorkspaces);

  async function runWorkspaceRounds(workspaceClients: SoakClient[]): Promise<void> {
    while (log.recordsById.size < commandCount && !signal.aborted) {
      await semaphore.acquire();
      const targetCount = Math.min(commandCount, log.recordsById.size + COMMANDS_PER_ROUND);
      setClientsOnline(workspaceClients, true);
      await Promise.all(workspaceClients.map(client => client.issueCommands(targetCount, signal)));
      setClientsOnline(workspaceClients, false);
      semaphore.release();
    }
  }

  setClientsOnline(clients, false);
  const clientsByWorkspace = groupBy(clients, client => client.workspaceId);
  await Promise.all(Object.values(clientsByWorkspace).map(runWorkspaceRounds));
  setClientsOnline(clients, true);
}

function setClientsOnline(clients: SoakClient[], isOnline: boolean): void {
  clients.forEach(client => client.device.session.setOnline(isOnline));
}
