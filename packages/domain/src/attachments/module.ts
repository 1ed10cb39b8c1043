import type { FeatureModule } from '../commands/definitions';

export const attachmentsModule = { commands: {} } satisfies FeatureModule;
