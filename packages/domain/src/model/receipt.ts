import type { Instant, UserDocument } from './base';

export type RefusalCode = 'invalid' | 'forbidden' | 'not_found' | 'conflict' | 'limit';

export interface AppliedOutcome {
  status: 'applied';
  /** The revision of every document that the command wrote. */
  revision: number;
  /** The documents that the command wrote, as `collection/id`. */
  written: string[];
  result: unknown;
}

export interface RefusedOutcome {
  status: 'refused';
  code: RefusalCode;
  /** Shown to the user. */
  message: string;
}

/** The stored answer to a command. `id` equals the command's id. */
export interface Receipt extends UserDocument {
  outcome: AppliedOutcome | RefusedOutcome;
  expires_at: Instant;
}
