import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import type { ScreenProps } from '../../store/routes';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { signUp } from './authActions';
import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthLayout } from './AuthLayout';
import { MIN_PASSWORD_LENGTH, signUpSchema, type SignUpValues } from './authSchemas';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { GoogleSignInSection } from './GoogleSignInSection';

/** Creates an account with a name, an email and a password. */
export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { auth } = useServices().firebase;
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { name: '', email: '', password: '' },
  });
  const registration = useMutation({ mutationFn: (values: SignUpValues) => signUp(auth, values) });
  const submitForm = form.handleSubmit(values => registration.mutate(values));

  return (
    <AuthLayout
      title="Create your account"
      subtitle="Boards, hours and plans for your whole team."
      footerText="Already have an account?"
      footerAction={{ label: 'Sign in', onPress: navigation.goBack }}
    >
      {/* The key clears Google's error when the form is submitted. */}
      <GoogleSignInSection key={form.formState.submitCount} onAttempt={registration.reset} />
      <FormTextField
        control={form.control}
        name="name"
        label="Display name"
        placeholder="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <AuthErrorNotice error={registration.error} />
      <Button label="Create account" isLoading={registration.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
