// The release entry. uuid needs this polyfill of crypto.getRandomValues to load first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { authPersistence } from './src/device/authPersistence';
import { createDeviceServices } from './src/device/createDeviceServices';
import { createGoogleSignIn } from './src/device/createGoogleSignIn';
import { createFirebaseClient } from './src/services/createFirebaseClient';

const firebaseOptions = {
  apiKey: process.env.TIDELANE_FIREBASE_API_KEY,
  projectId: process.env.TIDELANE_FIREBASE_PROJECT_ID,
  appId: process.env.TIDELANE_FIREBASE_APP_ID,
};
const googleClientIds = {
  webClientId: process.env.TIDELANE_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.TIDELANE_GOOGLE_IOS_CLIENT_ID,
};

const firebase = createFirebaseClient(firebaseOptions, authPersistence);
const device = createDeviceServices(createGoogleSignIn(googleClientIds));

function ReleaseApp() {
  return <App firebase={firebase} device={device} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
