import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleSignIn } from './createGoogleSignIn';

const googleSignIn = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

test('resolves to the ID token of the chosen account', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'token' } });

  await expect(googleSignIn.requestIdToken()).resolves.toBe('token');
});

test('resolves to null when the prompt is canceled', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

  await expect(googleSignIn.requestIdToken()).resolves.toBeNull();
});

test('rejects when Google issues no ID token', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: null } });

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('webClientId');
});

test('rejects when Google Play services is unavailable', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('Play services not available'));

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('Play services not available');
});

test('signs out of the Google account', async () => {
  await googleSignIn.signOut();

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});
