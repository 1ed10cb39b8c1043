import {
  COMMAND_CALLABLE,
  type BatchResponse,
  type Command,
  type CommandOutcome,
} from '@tidelane/domain/commands/protocol';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import type {
  CommandPayload,
  CommandResult,
  CommandType,
} from '@tidelane/domain/commands/registry';
import type { RefusedOutcome } from '@tidelane/domain/model/receipt';
import { randomUUID } from 'node:crypto';
import { PORTS } from '../emulators/environment';
import { EMULATOR_PROJECT_ID } from '../emulators/projectId';
import { LOOPBACK_HOST } from '../ports';
import { auth, runDomainTransaction } from './server';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1`;

export const TEST_PASSWORD = 'tidelane-demo';

export interface TestAccountOptions {
  id?: string;
  name?: string;
  email?: string;
  isEmailVerified?: boolean;
  timeZone?: string;
}

interface CallableResponse<Result> {
  result: Result;
  error?: { status: string; message: string; details?: RefusedOutcome };
}

export function buildCommand(workspaceId: string, type: string, payload: unknown): Command {
  return { id: randomUUID(), type, workspace_id: workspaceId, issued_at: Date.now(), payload };
}

/** A user of the emulators who calls the functions over HTTP, as a direct API client would. */
export class TestAccount {
  readonly password = TEST_PASSWORD;
  private idToken: Promise<string> | undefined;

  constructor(
    readonly id: string,
    readonly email: string,
    readonly name: string,
  ) {}

  /** Throws a `Refusal` when the callable refuses `data`. */
  async callFunction<Result>(name: string, data: unknown): Promise<Result> {
    this.idToken ??= this.fetchIdToken();
    const headers = { Authorization: `Bearer ${await this.idToken}` };
    const { result, error } = await postJson<CallableResponse<Result>>(
      `${FUNCTIONS_URL}/${name}`,
      { data },
      headers,
    );
    if (error?.details) throw new Refusal(error.details.code, error.details.message);
    if (error) throw new Error(`Callable ${name} failed with ${error.status}: ${error.message}`);
    return result;
  }

  async sendCommands(commands: Command[]): Promise<CommandOutcome[]> {
    const request = { user_id: this.id, sent_at: Date.now(), commands };
    return (await this.callFunction<BatchResponse>(COMMAND_CALLABLE, request)).outcomes;
  }

  /** Resolves to the command's result, or throws its `Refusal`. */
  async execute<Type extends CommandType>(
    workspaceId: string,
    type: Type,
    payload: CommandPayload<Type>,
  ): Promise<CommandResult<Type>> {
    const command = buildCommand(workspaceId, type, payload);
    let [outcome] = await this.sendCommands([command]);
    // As the outbox does: a parallel test can make the emulator time out on a lock.
    if (outcome?.status === 'failed') [outcome] = await this.sendCommands([command]);
    if (outcome?.status === 'refused') throw new Refusal(outcome.code, outcome.message);
    if (outcome?.status !== 'applied') throw new Error(`The server failed on ${type}; see its log`);
    return outcome.result as CommandResult<Type>;
  }

  private async fetchIdToken(): Promise<string> {
    const credentials = { email: this.email, password: this.password, returnSecureToken: true };
    return (await postJson<{ idToken: string }>(SIGN_IN_URL, credentials)).idToken;
  }
}

/** Creates an Auth user and its profile. The email is unique and verified unless told otherwise. */
export async function createTestAccount(options: TestAccountOptions = {}): Promise<TestAccount> {
  const {
    name = 'Pat Doe',
    email = `${randomUUID().slice(0, 13)}@tidelane.test`,
    isEmailVerified = true,
    timeZone = 'UTC',
  } = options;
  const { uid } = await auth.createUser({
    uid: options.id,
    email,
    password: TEST_PASSWORD,
    displayName: name,
    emailVerified: isEmailVerified,
  });
  await runDomainTransaction((transaction, now) =>
    transaction.create('users', {
      id: uid,
      email,
      display_name: name,
      avatar_url: null,
      time_zone: timeZone,
      created_at: now,
    }),
  );
  return new TestAccount(uid, email, name);
}

async function postJson<Body>(url: string, body: object, headers = {}): Promise<Body> {
  const response = await fetch(url, {
    method: 'POST',
    // A busy emulator can close an idle connection just as the next request reuses it.
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Body;
}
