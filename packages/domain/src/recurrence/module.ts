import type { FeatureModule } from '../commands/definitions';

export const recurrenceModule = { commands: {} } satisfies FeatureModule;
