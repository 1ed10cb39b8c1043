import type { RefusalCode } from '../model/receipt';

/** A command that must not be applied. `message` is shown to the user. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}
