import { createTableSelector, selectAssignableMembers } from '../../store/selectors';
import { Avatar } from '../../ui/Avatar';
import type { SelectOption } from '../../ui/Select';
import { getAvatarUser } from '../tasks/getAvatarUser';
import { selectOpenTasksByAssignee } from './assigneeSelectors';

/** A dropdown option for each assignable member, with the number of their open tasks. */
export const selectAssigneeOptions = createTableSelector(
  [selectAssignableMembers, selectOpenTasksByAssignee],
  (members, tasksByAssignee): SelectOption[] =>
    members.map(member => ({
      value: member.id,
      label: member.display_name,
      description: `${tasksByAssignee.get(member.id)?.length ?? 0} open`,
      leading: <Avatar {...getAvatarUser(member)} size={28} />,
    })),
);
