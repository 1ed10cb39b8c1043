import { noop, once } from 'es-toolkit';
import { TextInput } from 'react-native';
import { version } from '../../../mobile/package.json';
import type { DeviceServices } from '../../../mobile/src/services/DeviceServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserGoogleSignIn } from './browserGoogleSignIn';
import { browserNotifications } from './browserNotifications';
import { browserSharing } from './browserSharing';
import { getBrowserRegion } from './getBrowserRegion';
import { listenForHashUrls } from './listenForHashUrls';

/** Stand-ins for the native libraries that cannot run in a browser. */
export const browserDeviceServices: DeviceServices = {
  appVersion: version,
  googleSignIn: browserGoogleSignIn,
  filePicker: browserFilePicker,
  sharing: browserSharing,
  notifications: browserNotifications,
  DatePicker: BrowserDatePicker,
  SheetTextInput: TextInput,
  getRegion: once(getBrowserRegion),
  playHaptic: noop,
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
  onOpenUrl: listenForHashUrls,
  hideSplashScreen: noop,
};
