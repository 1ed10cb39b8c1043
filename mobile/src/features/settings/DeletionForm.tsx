import { Refusal } from '@tidelane/domain/commands/Refusal';
import { EmailAuthProvider, GoogleAuthProvider } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { InlineNotice } from '../../ui/InlineNotice';
import { Text } from '../../ui/Text';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { requestGoogleCredential } from '../auth/authActions';
import { getAuthErrorMessage } from '../auth/authErrors';
import { signInSchema } from '../auth/authSchemas';
import { useDeleteAccount } from './useDeleteAccount';

const passwordFormSchema = signInSchema.pick({ password: true });

/** Deletes the account once the user has given their password or chosen their Google account. */
export function DeletionForm(): ReactElement {
  const { firebase, device } = useServices();
  const { email, providerData = [] } = firebase.auth.currentUser ?? {};
  const providerIds = providerData.map(provider => provider.providerId);
  const hasPassword = providerIds.includes(EmailAuthProvider.PROVIDER_ID);
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const form = useSchemaForm({ schema: passwordFormSchema, defaultValues: { password: '' } });
  const submitForm = form.handleSubmit(({ password }) =>
    deleteAccount(() => EmailAuthProvider.credential(email ?? '', password)),
  );

  return (
    <>
      <Text variant="bodyStrong">This cannot be undone. Confirm that it is you.</Text>
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
        />
      )}
      {error && (
        <InlineNotice
          tone="danger"
          message={error instanceof Refusal ? error.message : getAuthErrorMessage(error)}
        />
      )}
      {hasPassword && (
        <Button
          variant="danger"
          label="Delete my account"
          isLoading={isPending}
          onPress={submitForm}
        />
      )}
      {providerIds.includes(GoogleAuthProvider.PROVIDER_ID) && (
        <Button
          variant="danger"
          label="Confirm with Google and delete"
          isLoading={isPending}
          onPress={() => deleteAccount(() => requestGoogleCredential(device.googleSignIn))}
        />
      )}
    </>
  );
}
