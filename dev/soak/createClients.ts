import { chunk, memoize, range, uniq } from 'es-toolkit';
import { SeededRandom } from '../data/random';
import { createTestAccount, type TestAccount } from '../data/testAccount';
import { createTestDevice } from '../data/testDevice';
import { createTestWorkspace } from '../data/testWorkspace';
import type { FaultyNetwork } from './FaultyNetwork';
import type { SoakSettings } from './settings';
import { SoakClient } from './SoakClient';
import type { SoakLog } from './SoakLog';

const CLIENTS_PER_WORKSPACE = 4;

/** Every other user has two devices, which are in the same workspace or in adjacent ones. */
const USERS_PER_CLIENT = 2 / 3;

const HOUR_MS = 60 * 60 * 1000;

/** By a client's index in its workspace. The server corrects only offsets over a minute. */
const CLOCK_OFFSETS_MS = [0, -3 * HOUR_MS, 20_000, 48 * HOUR_MS];

const INITIAL_TASKS = range(4).map(index => ({ title: `Task ${index}` }));

export async function createClients(
  settings: SoakSettings,
  network: FaultyNetwork,
  log: SoakLog,
): Promise<SoakClient[]> {
  const getUser = memoize((userIndex: number) => createTestAccount({ name: `User ${userIndex}` }));
  const getAccount = (clientIndex: number): Promise<TestAccount> =>
    getUser(Math.floor(clientIndex * USERS_PER_CLIENT));

  const clients: SoakClient[] = [];
  for (const clientIndexes of chunk(range(settings.clientCount), CLIENTS_PER_WORKSPACE)) {
    const workspaceId = await createWorkspace(
      uniq(await Promise.all(clientIndexes.map(getAccount))),
    );
    for (const index of clientIndexes) {
      const clockOffsetMs = CLOCK_OFFSETS_MS[index % CLIENTS_PER_WORKSPACE];
      if (clockOffsetMs) log.faultCounts['skewed clocks'] += 1;
      const networkRandom = new SeededRandom(`${settings.seed}/network/${index}`);
      const device = await createTestDevice(await getAccount(index), workspaceId, {
        clockOffsetMs,
        wrapTransport: transport => network.wrapTransport(transport, networkRandom),
      });
      clients.push(
        new SoakClient(
          device,
          workspaceId,
          new SeededRandom(`${settings.seed}/client/${index}`),
          log,
        ),
      );
    }
  }
  return clients;
}

/** Creates a workspace with two projects, and resolves to its id. */
async function createWorkspace([admin, ...members]: TestAccount[]): Promise<string> {
  const workspace = await createTestWorkspace({ admin });
  for (const member of members) await workspace.addAccount(member, 'member');
  await workspace.addTasks(INITIAL_TASKS);
  await workspace.addTasks(INITIAL_TASKS, await workspace.addProject({ name: 'Rebrand' }));
  return workspace.id;
}
