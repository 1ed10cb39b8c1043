import { z } from 'zod';
import { LIMITS } from './limits';

/** Trimmed text of at most `maxLength` characters. `subject` names the field in the message. */
export function createTextSchema(subject: string, maxLength: number): z.ZodString {
  const limit = maxLength.toLocaleString('en-US');
  return z.string().trim().max(maxLength, `The ${subject} can have at most ${limit} characters`);
}

export function createRequiredTextSchema(subject: string, maxLength: number): z.ZodString {
  return createTextSchema(subject, maxLength).min(1, `Enter a ${subject}`);
}

/** The id of a document that a client or a command creates. */
export const idSchema = z.uuid();

/** A Firebase Authentication uid. */
export const userIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const nameSchema = createRequiredTextSchema('name', LIMITS.nameLength);

export const titleSchema = createRequiredTextSchema('title', LIMITS.titleLength);

export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Choose a color');

export const daySchema = z.iso
  .date('Choose a valid date')
  .refine(day => day >= '1900' && day < '3000', 'Choose a date between 1900 and 2999');

/** Normalized to lower case without outer spaces. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter a valid email address').max(254, 'Enter a valid email address'));
