import { useMutation } from '@tanstack/react-query';
import { signInWithCredential } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { requestGoogleCredential } from './authActions';
import { AuthErrorNotice } from './AuthErrorNotice';

interface GoogleSignInSectionProps {
  onAttempt(): void;
}

/** The Google button with its error, and the divider before the email form. */
export function GoogleSignInSection({ onAttempt }: GoogleSignInSectionProps): ReactElement {
  const { firebase, device } = useServices();
  const signIn = useMutation({
    onMutate: onAttempt,
    mutationFn: async () =>
      signInWithCredential(firebase.auth, await requestGoogleCredential(device.googleSignIn)),
  });
  return (
    <>
      <Button
        variant="secondary"
        label="Continue with Google"
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      <AuthErrorNotice error={signIn.error} />
      <Divider label="or use your email" />
    </>
  );
}
