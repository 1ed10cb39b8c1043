import { noop } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  sendEmailVerification,
  sendPasswordResetEmail,
  updateProfile,
  type Auth,
  type OAuthCredential,
  type User,
} from 'firebase/auth';
import type { GoogleSignIn } from '../../services/DeviceServices';
import { GoogleSignInCanceledError } from './authErrors';
import type { SignUpValues } from './authSchemas';

/** Firebase signs a new user in before `updateProfile` has stored the name that they typed. */
const typedNamesByEmail = new Map<string, string>();

export async function signUp(auth: Auth, { name, email, password }: SignUpValues): Promise<void> {
  typedNamesByEmail.set(email, name);
  try {
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    // The Workspace list offers to send the email again.
    sendEmailVerification(user).catch(noop);
    await updateProfile(user, { displayName: name });
  } finally {
    if (!auth.currentUser) typedNamesByEmail.delete(email);
  }
}

export function getInitialDisplayName({ displayName, email }: User): string {
  return (
    displayName?.trim() || typedNamesByEmail.get(email ?? '') || email?.split('@')[0] || 'New user'
  );
}

export async function requestGoogleCredential(
  googleSignIn: GoogleSignIn,
): Promise<OAuthCredential> {
  const idToken = await googleSignIn.requestIdToken();
  if (idToken === null) throw new GoogleSignInCanceledError();
  return GoogleAuthProvider.credential(idToken);
}

/** Resolves also for an unknown `email`, so that the screen does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
  }
}
