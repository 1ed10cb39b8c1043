// The entry of debug builds. uuid needs this polyfill of crypto.getRandomValues to load first.
import 'react-native-get-random-values';
import type { ReactElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from '../../mobile/app.json';
import { App } from '../../mobile/src/App';
import { authPersistence } from '../../mobile/src/device/authPersistence';
import { createDeviceServices } from '../../mobile/src/device/createDeviceServices';
import { createFirebaseClient } from '../../mobile/src/services/createFirebaseClient';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectEmulators';
import { createFakePushGateway } from '../createFakePushGateway';
import { createDebugGoogleSignIn } from './createDebugGoogleSignIn';
import { deviceFileStore } from './deviceFileStore';
import { getEmulatorAddress } from './getEmulatorAddress';

const firebase = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, authPersistence);
connectEmulators(firebase, getEmulatorAddress());
const device = createDeviceServices(createDebugGoogleSignIn());
const pushGateway = createFakePushGateway(firebase, Platform.OS);

function DebugApp(): ReactElement {
  return (
    <App
      firebase={firebase}
      device={device}
      pushGateway={pushGateway}
      fileStore={deviceFileStore}
    />
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);
