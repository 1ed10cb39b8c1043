import { Transaction, type DocumentReader } from '../data/Transaction';
import type { Instant } from '../model/base';
import type { Role } from '../model/member';
import { hasPermission, type Permission } from '../permissions';
import type { Account, WriteContext } from './context';
import type { ParsedCommand } from './parseCommand';
import { Refusal } from './Refusal';
import { REACTIONS, SERVER_REACTIONS } from './registry';

export interface CommandEnvironment {
  reader: DocumentReader;
  account: Account;
  now: Instant;
  isServer: boolean;
}

export interface AppliedCommand {
  transaction: Transaction;
  result: unknown;
}

/** Checks the actor's role, then buffers the command's effect. Throws a `Refusal` otherwise. */
export function applyCommand(
  command: ParsedCommand,
  environment: CommandEnvironment,
): AppliedCommand {
  const { definition } = command;
  const { reader, account, now, isServer } = environment;
  const context: WriteContext = {
    transaction: new Transaction(reader, now),
    operationId: command.id,
    actionId: command.action_id,
    workspaceId: command.workspace_id,
    actorId: account.id,
    now,
  };
  const role = definition.permission
    ? requirePermission(context, definition.permission)
    : undefined;
  const issuedAt = Math.min(command.issued_at, now);

  const result = definition.apply({ ...context, account, role, issuedAt }, command.payload);
  REACTIONS.forEach(react => react(context));
  if (isServer && !definition.isSilent) SERVER_REACTIONS.forEach(react => react(context));
  return { transaction: context.transaction, result };
}

function requirePermission(context: WriteContext, permission: Permission): Role {
  const member = context.transaction.get('members', {
    workspace_id: context.workspaceId,
    id: context.actorId,
  });
  if (!member) throw new Refusal('forbidden', 'You are not a member of this workspace');
  if (hasPermission(member.role, permission)) return member.role;
  throw new Refusal(
    'forbidden',
    member.role === 'viewer' ? 'Viewers cannot make changes' : 'Only admins can do this',
  );
}
