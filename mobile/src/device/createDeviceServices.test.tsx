import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { createDeviceServices } from './createDeviceServices';
import { DialogDatePicker } from './DialogDatePicker';
import { InlineDatePicker } from './InlineDatePicker';

const googleSignIn = { requestIdToken: jest.fn(), signOut: jest.fn() };

test("selects the platform's date picker", () => {
  expect(createDeviceServices(googleSignIn).DatePicker).toBe(
    Platform.select({ ios: InlineDatePicker, android: DialogDatePicker }),
  );
});

test('reports a semantic app version', () => {
  expect(createDeviceServices(googleSignIn).appVersion).toMatch(/^\d+\.\d+\.\d+$/);
});

test('registers the background notification handler before any component mounts', () => {
  createDeviceServices(googleSignIn);

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});
