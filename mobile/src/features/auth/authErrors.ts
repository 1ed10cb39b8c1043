import { FirebaseError } from 'firebase/app';

/** The user dismissed Google's account prompt. */
export class GoogleSignInCanceledError extends Error {}

const WRONG_CREDENTIALS_MESSAGE = 'The email or password is wrong.';

const MESSAGES_BY_CODE: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'Enter a valid email address.',
  'auth/email-already-in-use': 'This email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential': 'This email signs in with a password.',
  'auth/user-mismatch': 'Choose the account that you are signed in with.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/network-request-failed': 'No connection. Check your network and try again.',
};

export function getAuthErrorMessage(error: unknown): string {
  if (error instanceof GoogleSignInCanceledError) return 'Google sign-in was canceled.';
  const message = error instanceof FirebaseError ? MESSAGES_BY_CODE[error.code] : undefined;
  return message ?? 'That did not work. Check your connection and try again.';
}
