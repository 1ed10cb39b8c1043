import { Refusal } from '@tidelane/domain/commands/Refusal';
import type { CommandPayload, CommandType } from '@tidelane/domain/commands/registry';
import type { CommandDispatcher, CommandOptions } from '@tidelane/sync/CommandDispatcher';
import type { Session } from '@tidelane/sync/Session';
import { useMemo } from 'react';
import { showToast } from '../ui/showToast';
import { useSession } from './useSession';

const OFFLINE_MESSAGE = 'This needs a connection. Try again when you are online.';
const UNREACHABLE_MESSAGE = 'Could not reach the server. Check your connection and try again.';

export interface Commands {
  /** Applies and queues a command, and returns its id. A refusal shows a toast and returns null. */
  dispatch<Type extends CommandType>(
    type: Type,
    payload: CommandPayload<Type>,
    options?: CommandOptions,
  ): string | null;
  /** Runs a command that needs a connection. Show a rejection with `getErrorMessage`. */
  execute: CommandDispatcher['execute'];
}

/** Returns the text that a user sees for an error of a command, a callable or a fetch. */
export function getErrorMessage(error: unknown): string {
  return error instanceof Refusal ? error.message : UNREACHABLE_MESSAGE;
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}

function createCommands(session: Session): Commands {
  return {
    dispatch(type, payload, options) {
      try {
        return session.commands.dispatch(type, payload, options);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        showErrorToast(error);
        return null;
      }
    },
    async execute(type, payload, options) {
      if (!session.state.getState().isOnline) throw new Refusal('invalid', OFFLINE_MESSAGE);
      return session.commands.execute(type, payload, options);
    },
  };
}

export function useCommands(): Commands {
  const session = useSession();
  return useMemo(() => createCommands(session), [session]);
}
