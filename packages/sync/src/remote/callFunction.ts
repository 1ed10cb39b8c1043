import { Refusal } from '@tidelane/domain/commands/Refusal';
import type { RefusedOutcome } from '@tidelane/domain/model/receipt';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

const CALL_TIMEOUT_MS = 45_000;

/** Calls the callable `name`. Throws a `Refusal` when the server refuses the request. */
export async function callFunction<Result>(
  functions: Functions,
  name: string,
  input: object,
): Promise<Result> {
  // The SDK sends undefined as null, which would clear a field; JSON drops it instead.
  const data: unknown = JSON.parse(JSON.stringify(input));
  try {
    const response = await httpsCallable<unknown, Result>(functions, name, {
      timeout: CALL_TIMEOUT_MS,
    })(data);
    return response.data;
  } catch (error) {
    if (
      error instanceof FunctionsError &&
      error.code === 'functions/failed-precondition' &&
      error.details
    ) {
      const { code, message } = error.details as RefusedOutcome;
      throw new Refusal(code, message);
    }
    throw error;
  }
}
