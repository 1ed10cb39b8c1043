import type { FeatureModule } from '../commands/definitions';

export const notificationsModule = { commands: {} } satisfies FeatureModule;
