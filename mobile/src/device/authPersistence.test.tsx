import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { authPersistence } from './authPersistence';

const SESSION_KEY = 'firebase:authUser:test-api-key:[DEFAULT]';
const session = {
  uid: 'user-1',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: 1 },
};

test('restores the session from AsyncStorage while offline', async () => {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  jest.useFakeTimers();
  await createAsyncStorage('auth').setItem(SESSION_KEY, JSON.stringify(session));

  const app = initializeApp({ apiKey: 'test-api-key' });
  const auth = initializeAuth(app, { persistence: authPersistence });
  await auth.authStateReady();

  expect(auth.currentUser.uid).toBe('user-1');
});
