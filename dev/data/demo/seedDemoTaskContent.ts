import { asyncNoop } from 'es-toolkit';
import type { DemoWorkspace } from './DemoWorkspace';

export const seedDemoTaskContent: (demo: DemoWorkspace) => Promise<void> = asyncNoop;
