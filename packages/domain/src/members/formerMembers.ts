import { omit } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import type { Member } from '../model/member';
import type { Workspace } from '../model/workspace';

export function addFormerMember(context: WriteContext, workspace: Workspace, member: Member): void {
  const names = { ...workspace.former_member_names, [member.id]: member.display_name };
  setFormerMemberNames(context, workspace, names);
}

export function removeFormerMember(
  context: WriteContext,
  workspace: Workspace,
  userId: string,
): void {
  setFormerMemberNames(context, workspace, omit(workspace.former_member_names, [userId]));
}

function setFormerMemberNames(
  { transaction }: WriteContext,
  workspace: Workspace,
  namesById: Record<string, string>,
): void {
  transaction.update('workspaces', workspace, {
    former_member_ids: Object.keys(namesById).sort(),
    former_member_names: namesById,
  });
}
