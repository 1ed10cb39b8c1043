import { asyncNoop } from 'es-toolkit';
import type { DemoWorkspace } from './DemoWorkspace';

export const seedDemoTime: (demo: DemoWorkspace) => Promise<void> = asyncNoop;
