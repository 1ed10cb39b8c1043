import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { GoogleSignIn } from '../services/DeviceServices';

interface GoogleClientIds {
  /** The audience of the ID token. Android issues no token without it. */
  webClientId: string;
  iosClientId: string;
}

async function requestIdToken(): Promise<string | null> {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (response.data.idToken === null) {
    throw new Error(
      'Google sign-in returned no idToken; webClientId must be a web OAuth client id',
    );
  }
  return response.data.idToken;
}

async function signOut(): Promise<void> {
  await GoogleSignin.signOut();
}

export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  GoogleSignin.configure(clientIds);
  return { requestIdToken, signOut };
}
