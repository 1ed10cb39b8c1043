import type { CommandType } from '@tidelane/domain/commands/registry';
import { randomUUID } from 'node:crypto';
import { buildCommand } from '../../../dev/data/testAccount';
import type { CommandFixture } from './CommandFixture';
import { COMMAND_TABLE } from './commandTable';

export const TABLE_TYPES = Object.keys(COMMAND_TABLE) as CommandType[];

/** Returns the table's command of `type`, and adds the documents that it needs to `fixture`. */
export function buildTableCommand(type: CommandType, fixture: CommandFixture) {
  const [, buildPayload] = COMMAND_TABLE[type];
  const workspaceId = type === 'workspace.create' ? randomUUID() : fixture.workspace.id;
  return buildCommand(workspaceId, type, buildPayload(fixture));
}
