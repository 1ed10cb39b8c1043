import { asyncNoop } from 'es-toolkit';
import type { DemoWorkspace } from './DemoWorkspace';

export const seedDemoRecurrence: (demo: DemoWorkspace) => Promise<void> = asyncNoop;
