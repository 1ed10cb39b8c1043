import { useMutation } from '@tanstack/react-query';
import type { Invitation } from '@tidelane/domain/model/member';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { showErrorToast, useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { createStyles } from '../../ui/createStyles';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/showToast';
import { RolePill } from './RolePill';
import { useExpiryText } from './useExpiryText';

interface ReceivedInvitationCardProps {
  invitation: Invitation;
}

type Answer = 'accept' | 'decline';

/** An invitation to a workspace, with Decline and Accept, which opens the workspace. */
export function ReceivedInvitationCard({ invitation }: ReceivedInvitationCardProps): ReactElement {
  const { id, workspace_id, workspace_name, role } = invitation;
  const styles = useStyles();
  const session = useSession();
  const { execute } = useCommands();
  const expiryText = useExpiryText(invitation);

  const reply = useMutation({
    mutationFn: (answer: Answer) =>
      execute(`invitation.${answer}`, { invitation_id: id }, { workspaceId: workspace_id }),
    onSuccess: (_, answer) => {
      if (answer === 'accept') session.openWorkspace(workspace_id);
      showToast({
        message: answer === 'accept' ? `You joined ${workspace_name}` : 'Invitation declined',
      });
    },
    onError: showErrorToast,
  });
  const pendingAnswer = reply.isPending ? reply.variables : undefined;

  return (
    <Card role="group" aria-label={`Invitation to ${workspace_name}`} style={styles.card}>
      <ListRow
        title={workspace_name}
        subtitle={`You are invited · ${expiryText}`}
        leading={<IconTile icon={Mail} />}
        trailing={<RolePill role={role} />}
      />
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          isLoading={pendingAnswer === 'decline'}
          disabled={pendingAnswer === 'accept'}
          onPress={() => reply.mutate('decline')}
        />
        <Button
          label="Accept"
          isLoading={pendingAnswer === 'accept'}
          disabled={pendingAnswer === 'decline'}
          onPress={() => reply.mutate('accept')}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs, borderColor: colors.accent },
}));
