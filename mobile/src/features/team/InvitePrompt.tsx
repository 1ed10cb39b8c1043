import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { EmptyState } from '../../ui/EmptyState';

/** Leads the only member of a workspace, who is its admin, to the Members screen. */
export function InvitePrompt(): ReactElement | null {
  const navigation = useAppNavigation();
  if (useDocuments(tables => tables.members.size) > 1) return null;
  return (
    <EmptyState
      icon={Users}
      title="It is just you so far"
      message="Invite your team to see who is doing what."
      action={{ label: 'Go to Members', onPress: () => navigation.navigate('Members') }}
    />
  );
}
