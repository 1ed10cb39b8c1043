import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import type { ScreenProps } from '../../store/routes';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { InlineNotice } from '../../ui/InlineNotice';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { requestPasswordReset } from './authActions';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthLayout } from './AuthLayout';
import { passwordResetSchema } from './authSchemas';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';

/** Sends the email with which a user chooses a new password. */
export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { auth } = useServices().firebase;
  const form = useSchemaForm({ schema: passwordResetSchema, defaultValues: route.params });
  const request = useMutation({ mutationFn: (email: string) => requestPasswordReset(auth, email) });
  const submitForm = form.handleSubmit(({ email }) => request.mutate(email));

  return (
    <AuthLayout
      title="Reset your password"
      subtitle="We will email you a link to choose a new one."
      footerText="Remembered it?"
      footerAction={{ label: 'Back to sign in', onPress: navigation.goBack }}
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <AuthErrorNotice error={request.error} />
      {request.isSuccess && (
        <InlineNotice
          tone="success"
          message={`If ${request.variables} has an account, the link is on its way.`}
        />
      )}
      <Button label="Send reset link" isLoading={request.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
