import type { FeatureModule } from '../commands/definitions';

export const commentsModule = { commands: {} } satisfies FeatureModule;
