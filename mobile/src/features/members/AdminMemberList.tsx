import { queryUnansweredInvitations } from '@tidelane/domain/members/memberQueries';
import { useState, type ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useWorkspace } from '../../store/useWorkspace';
import { InvitationMenu } from './InvitationMenu';
import { MemberList } from './MemberList';
import { MemberSheet } from './MemberSheet';

/** The member list with what only admins may read and do. A demotion unmounts its sheets. */
export function AdminMemberList(): ReactElement {
  const invitations = useLiveQuery(queryUnansweredInvitations(useWorkspace().id)).documents;
  const [selectedId, setSelectedId] = useState<string>();
  const member = useDocuments(tables => tables.members.get(selectedId ?? ''));
  const invitation = invitations.find(({ id }) => id === selectedId);
  const clearSelection = (): void => setSelectedId(undefined);

  // Otherwise the sheet of a removed member would reopen when they rejoin.
  if (selectedId && !member && !invitation) clearSelection();

  return (
    <>
      <MemberList invitations={invitations} onSelect={setSelectedId} />
      {member && <MemberSheet member={member} onClose={clearSelection} />}
      {invitation && <InvitationMenu invitation={invitation} onClose={clearSelection} />}
    </>
  );
}
