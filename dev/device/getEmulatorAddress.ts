import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { EmulatorAddress } from '../connectEmulators';
import { DEFAULT_PORT_BASE, getPorts } from '../ports';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/**
 * Returns the development computer's address as this device sees it: `localhost` on the iOS
 * simulator and over USB, `10.0.2.2` on the Android emulator, the LAN address on an iPhone.
 */
function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const { scriptURL } = sourceCode.getConstants();
  const { hostname } = new URL(scriptURL);
  if (!hostname) throw new Error(`scriptURL ${scriptURL} has no host; start Metro and reload`);
  return hostname;
}

/** The emulators run on the same computer as Metro. */
export function getEmulatorAddress(): EmulatorAddress {
  const ports = getPorts(Number(process.env.TIDELANE_PORT_BASE) || DEFAULT_PORT_BASE);
  return {
    host: getMetroHost(),
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
  };
}
