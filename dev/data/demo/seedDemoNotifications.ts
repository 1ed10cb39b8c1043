import { asyncNoop } from 'es-toolkit';
import type { DemoWorkspace } from './DemoWorkspace';

export const seedDemoNotifications: (demo: DemoWorkspace) => Promise<void> = asyncNoop;
