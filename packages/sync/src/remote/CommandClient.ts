import {
  COMMAND_CALLABLE,
  type BatchRequest,
  type BatchResponse,
  type Command,
  type CommandOutcome,
} from '@tidelane/domain/commands/protocol';
import type { Instant } from '@tidelane/domain/model/base';
import type { Functions } from 'firebase/functions';
import { callFunction } from './callFunction';

export type Transport = (request: BatchRequest) => Promise<BatchResponse>;

export function createTransport(functions: Functions): Transport {
  return request => callFunction(functions, COMMAND_CALLABLE, request);
}

/** Calls the command callable for one user. */
export class CommandClient {
  constructor(
    private readonly transport: Transport,
    private readonly userId: string,
    private readonly getTime: () => Instant,
  ) {}

  async sendCommands(commands: Command[]): Promise<CommandOutcome[]> {
    const response = await this.transport({
      user_id: this.userId,
      sent_at: this.getTime(),
      commands,
    });
    return response.outcomes;
  }

  /** Resolves to a server time that is not after the moment of this call. */
  async fetchServerTime(): Promise<Instant> {
    const sent_at = this.getTime();
    const response = await this.transport({ user_id: this.userId, sent_at, commands: [] });
    return response.server_time - Math.max(0, this.getTime() - sent_at);
  }
}
