import type { FeatureModule } from '../commands/definitions';

export const bulkEditsModule = { commands: {} } satisfies FeatureModule;
