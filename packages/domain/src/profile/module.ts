import { z } from 'zod';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { nameSchema } from '../schemas';

export const providerPhotoSchema = z.string().startsWith('https://').max(2_000);

/** Creates `users/{uid}` after the first sign-in, and leaves an existing profile as it is. */
const createProfile = defineCommand({
  schema: z.strictObject({
    display_name: nameSchema,
    avatar_url: providerPhotoSchema.nullable(),
    time_zone: z.string().min(1).max(64),
  }),
  permission: null,
  summary: 'Set up your profile',
  apply({ transaction, account, now }, payload): void {
    if (transaction.get('users', { id: account.id })) return;
    transaction.create('users', {
      ...payload,
      id: account.id,
      email: account.email,
      created_at: now,
    });
  },
});

export const profileModule = {
  commands: { 'profile.create': createProfile },
} satisfies FeatureModule;
