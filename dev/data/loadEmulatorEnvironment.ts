// The Admin SDK reads its environment when backend/src/firestore/database.ts is first imported.
import { applyEmulatorEnvironment } from '../emulators/environment';

applyEmulatorEnvironment();
