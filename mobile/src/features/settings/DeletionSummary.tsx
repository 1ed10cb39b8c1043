import { formatWorkspaceNames, type DeletionPlan } from '@tidelane/domain/account/deletionPlan';
import { formatCount } from '@tidelane/domain/formatCount';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

interface DeletionSummaryProps {
  plan: DeletionPlan;
}

/** What deleting the account removes, and what the user's teams keep. */
export function DeletionSummary({ plan }: DeletionSummaryProps): ReactElement {
  const sharedMemberships = [...plan.leave, ...plan.block];
  return (
    <>
      <SectionHeader title="What goes" />
      <Card padding="rows">
        <ListRow
          title="Your personal data"
          subtitle="Your name, email, photo, notifications, settings and unsent changes."
          leading={<IconTile icon={UserX} tone="danger" />}
        />
        {sharedMemberships.length > 0 && (
          <ListRow
            title={`Your access to ${formatCount(sharedMemberships.length, 'shared workspace')}`}
            subtitle={formatWorkspaceNames(sharedMemberships)}
            leading={<IconTile icon={Users} tone="danger" />}
          />
        )}
        {plan.delete.length > 0 && (
          <ListRow
            title={`${formatCount(plan.delete.length, 'workspace')} with no other member`}
            leading={<IconTile icon={Layers} tone="danger" />}
          >
            <Text variant="caption" color="muted">
              {formatWorkspaceNames(plan.delete)}, with all projects, files and logged time.
            </Text>
          </ListRow>
        )}
      </Card>
      <SectionHeader title="What stays" />
      <Card padding="rows">
        <ListRow
          title="Your work with others"
          subtitle="Teams keep your tasks, comments, activity and logged time, as “Deleted user”."
          leading={<IconTile icon={MessageCircle} tone="neutral" />}
        />
      </Card>
    </>
  );
}
