import type { FeatureModule } from '../commands/definitions';

export const timeModule = { commands: {} } satisfies FeatureModule;
