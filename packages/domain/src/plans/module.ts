import type { FeatureModule } from '../commands/definitions';

export const plansModule = { commands: {} } satisfies FeatureModule;
