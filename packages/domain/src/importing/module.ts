import type { FeatureModule } from '../commands/definitions';

export const importingModule = { commands: {} } satisfies FeatureModule;
