import type { z } from 'zod';
import type { Instant } from '../model/base';
import type { Permission } from '../permissions';
import type { CommandContext, WriteContext } from './context';

export interface CommandDefinition<Schema extends z.ZodType = z.ZodType, Result = unknown> {
  schema: Schema;
  /** Null admits any signed-in user, member or not. */
  permission: Permission | null;
  /** Names the change in the user's list of unsent changes. */
  summary: string;
  /** Skips the server reactions, so the command records no activity and notifies nobody. */
  isSilent?: boolean;
  /** Returns what the user entered, which is kept when the command is refused. */
  getTypedText?(payload: z.output<Schema>, issuedAt: Instant): string | undefined;
  /**
   * Applies the command or throws a `Refusal`. It runs on the phone and, possibly several times, on
   * the server, so it must be deterministic and touch nothing but `context.transaction`.
   */
  apply(context: CommandContext, payload: z.output<Schema>): Result;
}

/** Derives further writes from the changes that a command or a job step made. */
type Reaction = (context: WriteContext) => void;

export interface JobDefinition<Params = unknown> {
  type: string;
  /** Does one transaction's share of the work. Returns the next step's params, or null when done. */
  runStep(context: WriteContext, params: Params): Params | null;
  /** Names by id, for Activity, the deleted documents that the job removes from tasks. */
  getDeletedNames?(params: Params): Record<string, string>;
}

/** What one feature adds to the write path. */
export interface FeatureModule {
  commands: Record<string, CommandDefinition>;
  /** Run after every command and job step, on the phone and on the server. */
  reactions?: Reaction[];
  /** Run last, on the server only, after every command that is not silent. */
  serverReactions?: Reaction[];
  jobs?: JobDefinition[];
}

/** Infers the payload and result types of `definition`. */
export function defineCommand<Schema extends z.ZodType, Result>(
  definition: CommandDefinition<Schema, Result>,
): CommandDefinition<Schema, Result> {
  return definition;
}
