import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Role } from '../model/member';
import type { Workspace } from '../model/workspace';
import { removeFormerMember } from './formerMembers';

/** Makes the actor a member of `workspace`. */
export function addMember(context: WriteContext, workspace: Workspace, role: Role): void {
  const user = context.transaction.get('users', { id: context.actorId });
  if (!user)
    throw new Refusal('not_found', 'Your profile is not ready yet. Try again in a moment.');
  removeFormerMember(context, workspace, user.id);
  context.transaction.create('members', {
    id: user.id,
    user_id: user.id,
    workspace_id: workspace.id,
    workspace_name: workspace.name,
    role,
    joined_at: context.now,
    display_name: user.display_name,
    email: user.email,
    avatar_url: user.avatar_url,
  });
}
