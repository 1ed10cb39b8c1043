import { Appearance } from 'react-native';
import { Platform } from 'react-native';
import { version as appVersion } from '../../package.json';
import type { DeviceServices, GoogleSignIn } from '../services/DeviceServices';
import { createLocalNotifications } from './createLocalNotifications';
import { DialogDatePicker } from './DialogDatePicker';
import { encodeImage } from './encodeImage';
import { getRegion } from './getRegion';
import { hideSplashScreen } from './hideSplashScreen';
import { InlineDatePicker } from './InlineDatePicker';
import { pickDocument } from './pickDocument';
import { pickImage } from './pickImage';
import { playHaptic } from './playHaptic';
import { readBytes, readDataUrl, readHeader } from './readFile';
import { sharing } from './sharing';
import { SheetTextInput } from './SheetTextInput';
import { listenForUrls } from './listenForUrls';

/** Assembles the native adapters. An entry module calls it once, while it loads. */
export function createDeviceServices(googleSignIn: GoogleSignIn): DeviceServices {
  return {
    appVersion,
    googleSignIn,
    filePicker: { pickImage, pickDocument, encodeImage, readHeader, readBytes, readDataUrl },
    sharing,
    notifications: createLocalNotifications(),
    DatePicker: Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker,
    SheetTextInput,
    getRegion,
    playHaptic,
    setColorScheme: scheme =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    onOpenUrl: listenForUrls,
    hideSplashScreen,
  };
}
