import { useMutation } from '@tanstack/react-query';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import type { ScreenProps } from '../../store/routes';
import { useSessionStore } from '../../store/sessionStore';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { InlineNotice } from '../../ui/InlineNotice';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthLayout } from './AuthLayout';
import { signInSchema, type SignInValues } from './authSchemas';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { GoogleSignInSection } from './GoogleSignInSection';

/** Signs in with Google, or with an email and a password. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { auth } = useServices().firebase;
  const hasExpired = useSessionStore(state => state.hasExpired);
  const form = useSchemaForm({ schema: signInSchema, defaultValues: { email: '', password: '' } });
  const signIn = useMutation({
    mutationFn: ({ email, password }: SignInValues) =>
      signInWithEmailAndPassword(auth, email, password),
  });
  const submitForm = form.handleSubmit(values => signIn.mutate(values));

  return (
    <AuthLayout
      title="Welcome back"
      subtitle="See who is doing what, wherever you are."
      footerText="New here?"
      footerAction={{ label: 'Create an account', onPress: () => navigation.navigate('SignUp') }}
    >
      {hasExpired && (
        <InlineNotice
          tone="warning"
          message="Your session has ended. Sign in again, and any unsent changes will sync."
        />
      )}
      {/* The key clears Google's error when the form is submitted. */}
      <GoogleSignInSection key={form.formState.submitCount} onAttempt={signIn.reset} />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <AuthErrorNotice error={signIn.error} />
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      <Button
        variant="ghost"
        size="small"
        label="Forgot password"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}
