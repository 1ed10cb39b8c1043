import type { BatchRequest, BatchResponse } from '@tidelane/domain/commands/protocol';
import { getDocumentPath } from '@tidelane/domain/data/paths';
import type { Transport } from '@tidelane/sync/remote/CommandClient';
import { delay, noop, Semaphore } from 'es-toolkit';
import type { SeededRandom } from '../data/random';
import { database } from '../data/server';
import { reloadFunctions } from './reloadFunctions';
import type { SoakSettings } from './settings';
import type { SoakLog } from './SoakLog';

const FAULT_PROBABILITY = 0.05;
const MAX_DELAY_MS = 1_500;

/** Carries the requests of all clients to the command callable, and injects faults. */
export class FaultyNetwork {
  /** Includes delayed duplicates, and the requests of clients that have crashed since. */
  activeRequestCount = 0;

  private readonly semaphore: Semaphore;
  private isRestarting = false;

  constructor(
    private readonly settings: SoakSettings,
    private readonly log: SoakLog,
  ) {
    this.semaphore = new Semaphore(settings.maxConcurrentRequests);
  }

  wrapTransport(transport: Transport, random: SeededRandom): Transport {
    const drawFault = (fault: keyof SoakLog['faultCounts']): boolean => {
      const isInjected = random.nextFraction() < FAULT_PROBABILITY;
      if (isInjected) this.log.faultCounts[fault] += 1;
      return isInjected;
    };
    const drawDelay = (): number =>
      drawFault('delayed requests or replies') ? random.nextInteger(1, MAX_DELAY_MS) : 0;

    return async request => {
      if (drawFault('dropped requests')) throw new Error('Injected fault: request dropped');
      if (drawFault('duplicated requests')) {
        this.deliverRequest(transport, request, random.pickItem([0, MAX_DELAY_MS])).catch(noop);
      }
      const response = await this.deliverRequest(transport, request, drawDelay());
      if (drawFault('lost replies')) throw new Error('Injected fault: reply lost');
      await delay(drawDelay());
      return response;
    };
  }

  /** Until the functions have reloaded, new requests fail and running ones lose their replies. */
  async restartFunctions(signal: AbortSignal): Promise<void> {
    this.isRestarting = true;
    await reloadFunctions(signal);
    this.isRestarting = false;
    this.log.faultCounts['Functions restarts'] += 1;
  }

  private async deliverRequest(
    transport: Transport,
    request: BatchRequest,
    delayMs: number,
  ): Promise<BatchResponse> {
    this.activeRequestCount += 1;
    await delay(delayMs);
    await this.semaphore.acquire();
    try {
      this.assertFunctionsRunning();
      const response = await transport(request);
      this.log.recordOutcomes(request.commands, response.outcomes);
      if (!this.settings.areReceiptsEnabled) await deleteReceipts(request);
      this.assertFunctionsRunning();
      return response;
    } finally {
      this.semaphore.release();
      this.activeRequestCount -= 1;
    }
  }

  private assertFunctionsRunning(): void {
    if (this.isRestarting) throw new Error('Injected fault: the functions are restarting');
  }
}

/** Makes the server behave as if it kept no receipts. */
async function deleteReceipts({ user_id, commands }: BatchRequest): Promise<void> {
  const paths = commands.map(({ id }) => getDocumentPath('receipts', { user_id, id }));
  await Promise.all(paths.map(path => database.doc(path).delete()));
}
