import type { FeatureModule } from '../commands/definitions';

export const columnsModule = { commands: {} } satisfies FeatureModule;
