import type { FeatureModule } from '../commands/definitions';
import { purgeAccountJob } from './purgeAccount';

export const accountModule = { commands: {}, jobs: [purgeAccountJob] } satisfies FeatureModule;
