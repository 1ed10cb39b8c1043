import type { FeatureModule } from '../commands/definitions';

export const membersModule = { commands: {} } satisfies FeatureModule;
