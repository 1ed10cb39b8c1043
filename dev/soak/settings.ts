import { z } from 'zod';
import { ScriptError } from '../process/runScript';

export interface SoakSettings {
  seed: string;
  clientCount: number;
  commandCount: number;
  /** The Firestore emulator's coarse locks make concurrent transactions time out and retry. */
  maxConcurrentRequests: number;
  /** The emulator evaluates every listener after every commit, so workspaces connect in rounds. */
  maxOnlineWorkspaces: number;
  areReceiptsEnabled: boolean;
  /** Restarts the functions halfway. It disturbs every other user of the same emulators. */
  hasFunctionsRestart: boolean;
  timeoutMs: number;
}

const countSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  SOAK_SEED: z.string().default('1'),
  SOAK_CLIENTS: countSchema.default(20),
  SOAK_COMMANDS: countSchema.default(10_000),
  SOAK_CONCURRENCY: countSchema.default(1),
  SOAK_ONLINE_WORKSPACES: countSchema.default(1),
  SOAK_RECEIPTS: z.enum(['on', 'off']).default('on'),
  SOAK_TIMEOUT_MINUTES: countSchema.default(45),
});

export function readSettings(): SoakSettings {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (error) throw new ScriptError(z.prettifyError(error));
  return {
    seed: data.SOAK_SEED,
    clientCount: data.SOAK_CLIENTS,
    commandCount: data.SOAK_COMMANDS,
    maxConcurrentRequests: data.SOAK_CONCURRENCY,
    maxOnlineWorkspaces: data.SOAK_ONLINE_WORKSPACES,
    areReceiptsEnabled: data.SOAK_RECEIPTS === 'on',
    hasFunctionsRestart: true,
    timeoutMs: data.SOAK_TIMEOUT_MINUTES * 60_000,
  };
}
