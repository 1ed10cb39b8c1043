import { z } from 'zod';
import type { Label, LabelCollection } from '../model/label';
import { colorSchema, nameSchema } from '../schemas';
import { LABEL_KINDS } from './labelKinds';

export const labelFieldsSchema = z.strictObject({ name: nameSchema, color: colorSchema });

/** Two names conflict when their keys are equal. Case does not count; accents do. */
export function getLabelNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Returns the message for a `name` that one of `otherLabels` has, or null when it is unique. */
export function findNameError(
  collection: LabelCollection,
  otherLabels: readonly Label[],
  name: string,
): string | null {
  const nameKey = getLabelNameKey(name);
  const duplicate = otherLabels.find(label => getLabelNameKey(label.name) === nameKey);
  return duplicate
    ? `A ${LABEL_KINDS[collection].noun} named “${duplicate.name}” already exists`
    : null;
}
