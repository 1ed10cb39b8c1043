import { noop } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/src/App';
import { createFirebaseClient } from '../../mobile/src/services/createFirebaseClient';
import { dragActivityStore } from '../../mobile/src/store/dragActivityStore';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectEmulators';
import { createFakePushGateway } from '../createFakePushGateway';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { browserDeviceServices } from './device/browserDeviceServices';
import { browserFileStore } from './device/browserFileStore';
import { installBackButton } from './device/installBackButton';
import { installConnectionEvents } from './device/installConnectionEvents';
import { installMailbox } from './device/installMailbox';
import { installModalNames } from './device/installModalNames';

/** Defined in vite.config.ts. */
declare const TIDELANE_PORT_BASE: number;

const ports = getPorts(TIDELANE_PORT_BASE);
const firebase = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence);
connectEmulators(firebase, {
  host: LOOPBACK_HOST,
  authPort: ports.auth,
  firestorePort: ports.firestore,
  functionsPort: ports.functions,
});
const pushGateway = createFakePushGateway(firebase, 'web');

function preventScrollDuringDrag(event: Event): void {
  if (event.cancelable && dragActivityStore.getState().isDragging) event.preventDefault();
}

// A touch that scrolls fires `pointercancel`, which would end a drag in progress. The listener is on
// the touched element, because its events stop bubbling once list recycling unmounts it.
document.addEventListener(
  'touchstart',
  ({ target }) =>
    target?.addEventListener('touchmove', preventScrollDuringDrag, { passive: false }),
  { passive: false },
);

// A phone has every font from the start; a browser fetches each on first use, and offline never.
document.fonts.forEach(font => void font.load().catch(noop));

installBackButton();
installConnectionEvents();
installMailbox(firebase.auth);
installModalNames();

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no #root element');
const root = createRoot(rootElement);
root.render(
  <App
    firebase={firebase}
    device={browserDeviceServices}
    pushGateway={pushGateway}
    fileStore={browserFileStore}
  />,
);

// Unmounting removes the listeners, which the emulator would otherwise keep evaluating.
addEventListener('pagehide', () => root.unmount());
