import type { Account } from '@tidelane/domain/commands/context';
import { parseInput } from '@tidelane/domain/commands/parseCommand';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import type { z } from 'zod';

/** Defines a callable for signed-in users whose input passes `schema`. */
export function defineCallable<Schema extends z.ZodType, Result>(
  schema: Schema,
  handleRequest: (input: z.output<Schema>, account: Account, authTime: number) => Promise<Result>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Result>> {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
    const account = {
      id: auth.uid,
      email: (auth.token.email ?? '').toLowerCase(),
      isEmailVerified: auth.token.email_verified === true,
    };
    return convertRefusal(() =>
      handleRequest(parseInput(schema, data), account, auth.token.auth_time * 1000),
    );
  });
}

/** Defines a callable that needs no signed-in user. */
export function definePublicCallable<Schema extends z.ZodType, Result>(
  schema: Schema,
  handleRequest: (input: z.output<Schema>) => Promise<Result>,
): CallableFunction<unknown, Promise<Result>> {
  return onCall(({ data }) => convertRefusal(() => handleRequest(parseInput(schema, data))));
}

/** Puts a `Refusal` in the error's `details`, because the client SDK appends a status to the message. */
async function convertRefusal<Result>(runHandler: () => Promise<Result>): Promise<Result> {
  try {
    return await runHandler();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new HttpsError('failed-precondition', error.message, {
      code: error.code,
      message: error.message,
    });
  }
}
