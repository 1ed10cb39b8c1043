import type { Label } from '@tidelane/domain/model/label';
import { normalizeText } from '@tidelane/domain/normalizeText';

/** Keeps the labels whose name contains `query`, ignoring case and accents. */
export function searchLabels(labels: readonly Label[], query: string): Label[] {
  const normalizedQuery = normalizeText(query.trim());
  return labels.filter(label => normalizeText(label.name).includes(normalizedQuery));
}
