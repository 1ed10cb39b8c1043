import { createGoogleSignIn } from '../../mobile/src/device/createGoogleSignIn';
import type { GoogleSignIn } from '../../mobile/src/services/DeviceServices';

/** The Auth emulator accepts the JSON of a token's claims in place of a signed ID token. */
const TEST_ACCOUNT_ID_TOKEN = JSON.stringify({
  sub: 'robin.hale@google.test',
  email: 'robin.hale@google.test',
  email_verified: true,
  name: 'Robin Hale',
});

const fakeGoogleSignIn: GoogleSignIn = {
  requestIdToken: () => Promise.resolve(TEST_ACCOUNT_ID_TOKEN),
  signOut: () => Promise.resolve(),
};

/** Returns the device's Google sign-in if mobile/.env has client ids, and a fake one otherwise. */
export function createDebugGoogleSignIn(): GoogleSignIn {
  const webClientId = process.env.TIDELANE_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.TIDELANE_GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || !iosClientId) return fakeGoogleSignIn;
  return createGoogleSignIn({ webClientId, iosClientId });
}
