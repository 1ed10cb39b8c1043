import { formatCount } from '@tidelane/domain/formatCount';
import { emailListSchema } from '@tidelane/domain/members/emailList';
import type { SentInvitations } from '@tidelane/domain/members/invitationCommands';
import { INVITATION_LIFETIME_DAYS } from '@tidelane/domain/members/invitations';
import { ROLES } from '@tidelane/domain/model/member';
import { useEffect, type ReactElement } from 'react';
import { z } from 'zod';
import { getSavedValue, setSavedValue } from '../../store/savedValues';
import { getErrorMessage, useCommands } from '../../store/useCommands';
import { useWorkspace } from '../../store/useWorkspace';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/showToast';
import { Text } from '../../ui/Text';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { EMAIL_FIELD_PROPS } from '../auth/emailFieldProps';
import { RoleOptions } from './RoleOptions';
import { useShareInvitation } from './useShareInvitation';

const inviteFormSchema = z.object({ emails: emailListSchema, role: z.enum(ROLES) });

interface InviteSheetProps {
  onClose(): void;
}

/** Invites several addresses with one role. Unsent addresses are kept. Mount it to open it. */
export function InviteSheet({ onClose }: InviteSheetProps): ReactElement {
  const { execute } = useCommands();
  const shareInvitation = useShareInvitation();
  const draftName = `inviteDraft/${useWorkspace().id}`;
  const form = useSchemaForm({
    schema: inviteFormSchema,
    defaultValues: { emails: getSavedValue(draftName, z.string()) ?? '', role: 'member' as const },
  });
  const { emails: typedEmails, role } = form.watch();

  useEffect(() => setSavedValue(draftName, typedEmails), [draftName, typedEmails]);

  function finishInviting(emails: string[], result: SentInvitations): void {
    setSavedValue(draftName, undefined);
    onClose();
    showToast({
      message: describeResult(result),
      action: { label: 'Tell them', onPress: () => shareInvitation(emails) },
    });
  }

  const submitForm = form.handleSubmit(values =>
    execute('invitation.send', values).then(
      result => finishInviting(values.emails, result),
      error => form.setError('emails', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Sheet
      visible
      title="Invite people"
      onClose={onClose}
      footer={
        <Button
          label={`Invite as ${role}`}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text
        variant="caption"
        color="muted"
      >{`No email is sent. The invitation waits in their Tidelane app for ${INVITATION_LIFETIME_DAYS} days.`}</Text>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="emails"
        label="Email addresses"
        placeholder="pat@example.com, sam@example.com"
        hint="Separate them with spaces, commas or new lines."
        multiline
      />
      <RoleOptions value={role} onChange={nextRole => form.setValue('role', nextRole)} />
    </Sheet>
  );
}

function describeResult({ invitation_ids, skipped_count }: SentInvitations): string {
  const summary = `${formatCount(invitation_ids.length, 'person', 'people')} invited`;
  if (skipped_count === 0) return summary;
  return `${summary}. ${formatCount(skipped_count, 'was', 'were')} already in the workspace.`;
}
