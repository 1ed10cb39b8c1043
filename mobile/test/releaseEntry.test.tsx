import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import BootSplash from 'react-native-bootsplash';
import { queryClient } from '../src/store/queryClient';
import { ENTRY_TIMEOUT_MS, loadEntry } from './loadEntry';

const RENDER_TIMEOUT_MS = 60_000;

jest.setTimeout(ENTRY_TIMEOUT_MS);

let ReleaseApp;
let googleConfiguration;

beforeAll(() => {
  Object.assign(process.env, {
    TIDELANE_FIREBASE_API_KEY: 'test-api-key',
    TIDELANE_FIREBASE_PROJECT_ID: 'demo-release-entry',
    TIDELANE_FIREBASE_APP_ID: 'test-app-id',
    TIDELANE_GOOGLE_WEB_CLIENT_ID: 'test-web-client',
    TIDELANE_GOOGLE_IOS_CLIENT_ID: 'test-ios-client',
  });
  globalThis.fetch = jest.fn();
  globalThis.XMLHttpRequest = jest.fn();
  // A finite gcTime starts a timer after each mutation, which keeps Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries, mutations: { ...mutations, gcTime: Infinity } });
  ReleaseApp = loadEntry('../index');
  [googleConfiguration] = GoogleSignin.configure.mock.lastCall;
});

async function mountApp() {
  render(<ReleaseApp />);
  await screen.findByText('Welcome back', {}, { timeout: RENDER_TIMEOUT_MS });
}

test('opens on the Sign in screen', async () => {
  await mountApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('hides the splash screen', async () => {
  await mountApp();

  expect(BootSplash.hide).toHaveBeenCalled();
});

test("shows an error when Google's prompt is canceled", async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  await mountApp();

  fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));

  expect(await screen.findByText(/cancel/i, {}, { timeout: RENDER_TIMEOUT_MS })).toBeOnTheScreen();
});

test('starts without a network request', async () => {
  await mountApp();

  expect(fetch).not.toHaveBeenCalled();
  expect(XMLHttpRequest).not.toHaveBeenCalled();
});

test('uses the configured Firebase project', () => {
  expect(getApp().options).toEqual({
    apiKey: 'test-api-key',
    projectId: 'demo-release-entry',
    appId: 'test-app-id',
  });
});

test('does not connect to the Auth emulator', () => {
  expect(getAuth().emulatorConfig).toBeNull();
});

test('uses the configured Google client ids', () => {
  expect(googleConfiguration).toEqual({
    webClientId: 'test-web-client',
    iosClientId: 'test-ios-client',
  });
});
