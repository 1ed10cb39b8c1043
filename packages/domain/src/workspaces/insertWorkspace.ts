import type { WriteContext } from '../commands/context';
import { requireUnusedId } from '../commands/guards';
import { NO_WORKSPACE_ID } from '../commands/protocol';
import { Refusal } from '../commands/Refusal';
import { addMember } from '../members/addMember';

/** Creates the workspace `context.workspaceId`, with the actor as its owner and admin. */
export function insertWorkspace(context: WriteContext, name: string): void {
  const id = context.workspaceId;
  if (id === NO_WORKSPACE_ID) throw new Refusal('invalid', 'A workspace needs an id of its own');
  requireUnusedId(context, 'workspaces', { id });
  const workspace = context.transaction.create('workspaces', {
    id,
    name,
    owner_id: context.actorId,
    created_at: context.now,
    deleted: false,
    former_member_ids: [],
    former_member_names: {},
  });
  addMember(context, workspace, 'admin');
}
