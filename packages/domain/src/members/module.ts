import type { FeatureModule } from '../commands/definitions';
import {
  acceptInvitationCommand,
  declineInvitationCommand,
  renewInvitationCommand,
  revokeInvitationCommand,
  sendInvitationsCommand,
} from './invitationCommands';
import { leaveWorkspaceCommand, removeMemberCommand, setRoleCommand } from './memberCommands';
import { pruneReopenedTaskAssignees, unassignMemberJob } from './unassignMember';

export const membersModule = {
  commands: {
    'member.set_role': setRoleCommand,
    'member.remove': removeMemberCommand,
    'member.leave': leaveWorkspaceCommand,
    'invitation.send': sendInvitationsCommand,
    'invitation.renew': renewInvitationCommand,
    'invitation.revoke': revokeInvitationCommand,
    'invitation.accept': acceptInvitationCommand,
    'invitation.decline': declineInvitationCommand,
  },
  reactions: [pruneReopenedTaskAssignees],
  jobs: [unassignMemberJob],
} satisfies FeatureModule;
