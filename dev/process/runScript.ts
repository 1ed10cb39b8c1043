import { once } from 'es-toolkit';
import { constants } from 'node:os';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_OFFSET = 128;

const cleanupCallbacks: (() => Promise<unknown>)[] = [];

/** Runs `cleanup` before the script exits. Callbacks run in reverse order of registration. */
export function registerCleanup(cleanup: () => Promise<unknown>): void {
  cleanupCallbacks.push(cleanup);
}

const cleanUpAndExit = once(async (exitCode: number) => {
  while (cleanupCallbacks.length > 0) await cleanupCallbacks.pop()?.().catch(console.error);
  process.exit(exitCode);
});

interface ScriptOptions {
  /** The exit code after a termination signal. The default is 128 plus the signal's number. */
  signalExitCode?: number;
}

/** Runs `main`, then the cleanup callbacks, also after an error or a termination signal. */
export function runScript(main: () => Promise<void>, { signalExitCode }: ScriptOptions = {}): void {
  let isTerminating = false;
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => {
      isTerminating = true;
      void cleanUpAndExit(signalExitCode ?? SIGNAL_EXIT_CODE_OFFSET + constants.signals[signal]);
    });
  }
  main().then(
    () => cleanUpAndExit(0),
    (error: unknown) => {
      if (!isTerminating) console.error(error instanceof ScriptError ? error.message : error);
      return cleanUpAndExit(1);
    },
  );
}

/** An expected failure, which `runScript` prints without a stack trace. */
export class ScriptError extends Error {}
