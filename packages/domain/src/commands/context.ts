import type { Transaction } from '../data/Transaction';
import type { Instant } from '../model/base';
import type { Role } from '../model/member';

/** What a command, a reaction and a job step run with. */
export interface WriteContext {
  transaction: Transaction;
  /** The id of the command or of the job step. It is the same on every retry. */
  operationId: string;
  /** The `action_id` of the command or of the job, if it has one. */
  actionId?: string;
  /** The type of the job, in a job step. */
  jobType?: string;
  workspaceId: string;
  actorId: string;
  /** The server's time, or the device's while the phone predicts the result. */
  now: Instant;
}

export interface Account {
  id: string;
  email: string;
  isEmailVerified: boolean;
}

export interface CommandContext extends WriteContext {
  account: Account;
  /** Undefined in a command whose `permission` is null. */
  role: Role | undefined;
  /** When the user acted, corrected for the device's clock and never after `now`. */
  issuedAt: Instant;
}
