import type { FeatureModule } from '../commands/definitions';

export const labelsModule = { commands: {} } satisfies FeatureModule;
