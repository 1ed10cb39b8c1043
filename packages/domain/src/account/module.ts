import type { FeatureModule } from '../commands/definitions';

export const accountModule = { commands: {} } satisfies FeatureModule;
