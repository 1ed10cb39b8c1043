import type { FeatureModule } from '../commands/definitions';

export const subtasksModule = { commands: {} } satisfies FeatureModule;
