import { palette } from '@tidelane/theme';
import { capitalize } from 'es-toolkit';
import { getLabelNameKey } from '../../labels/labelFields';
import { LABEL_KINDS } from '../../labels/labelKinds';
import { LIMITS } from '../../limits';
import type { LabelCollection } from '../../model/label';
import type { LabelFields } from '../importLabels';
import type { ExtraValue, SourceLabel } from '../SourceBoard';
import { fitText, joinLines } from './fitText';

/** Matches imported labels or categories to the workspace's by name, and adds the new ones. */
export class LabelRegistry {
  private readonly labelsByNameKey: Map<string, LabelFields>;
  private readonly usedLabels = new Set<LabelFields>();

  constructor(
    private readonly collection: LabelCollection,
    existingLabels: readonly LabelFields[],
  ) {
    this.labelsByNameKey = new Map(
      existingLabels.map(({ name, color }) => [getLabelNameKey(name), { name, color }]),
    );
  }

  /** Returns the name to use. In a full workspace it appends the label to `extras` and returns null. */
  registerLabel(source: SourceLabel, extras: ExtraValue[]): string | null {
    const { noun, maxCount } = LABEL_KINDS[this.collection];
    const name = fitText(capitalize(noun), joinLines(source.name), LIMITS.nameLength, extras);
    const labelCount = this.labelsByNameKey.size;
    const knownLabel = this.labelsByNameKey.get(getLabelNameKey(name));
    if (!knownLabel && labelCount >= maxCount) {
      const problem = `is beyond a workspace’s ${maxCount} ${this.collection}`;
      extras.push({ name: capitalize(noun), value: name, problem });
      return null;
    }
    const color = source.color ?? (palette[labelCount % palette.length] ?? palette[0]).hex;
    const label = knownLabel ?? { name, color };
    this.labelsByNameKey.set(getLabelNameKey(name), label);
    this.usedLabels.add(label);
    return label.name;
  }

  listUsedLabels(): LabelFields[] {
    return [...this.usedLabels];
  }
}
