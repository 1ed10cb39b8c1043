import { uniqBy } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import { requireWithinLimit } from '../commands/guards';
import { Refusal } from '../commands/Refusal';
import { queryByWorkspace } from '../data/scopeQueries';
import { getLabelNameKey } from '../labels/labelFields';
import { LABEL_KINDS } from '../labels/labelKinds';
import type { Label, LabelCollection } from '../model/label';

export type LabelFields = Pick<Label, 'name' | 'color'>;

function readIdsByNameKey(context: WriteContext, collection: LabelCollection): Map<string, string> {
  const labels = context.transaction.query(queryByWorkspace(collection, context.workspaceId));
  return new Map(labels.map(label => [getLabelNameKey(label.name), label.id]));
}

/** Creates those of `labels` whose names the workspace does not have. */
export function insertMissingLabels(
  context: WriteContext,
  collection: LabelCollection,
  labels: LabelFields[],
): void {
  const idsByNameKey = readIdsByNameKey(context, collection);
  const missingLabels = uniqBy(labels, label => getLabelNameKey(label.name)).filter(
    label => !idsByNameKey.has(getLabelNameKey(label.name)),
  );
  const labelCount = idsByNameKey.size + missingLabels.length;
  requireWithinLimit(labelCount, LABEL_KINDS[collection].maxCount, 'A workspace', collection);
  missingLabels.forEach((label, index) =>
    context.transaction.create(collection, {
      ...label,
      id: deriveId(context.operationId, `${collection}/${index}`),
      workspace_id: context.workspaceId,
    }),
  );
}

/** Returns a function that gives the id of the label named `name`, or throws a `Refusal`. */
export function createLabelIdLookup(
  context: WriteContext,
  collection: LabelCollection,
): (name: string) => string {
  const idsByNameKey = readIdsByNameKey(context, collection);
  return name => {
    const id = idsByNameKey.get(getLabelNameKey(name));
    if (id) return id;
    throw new Refusal('not_found', `The ${LABEL_KINDS[collection].noun} “${name}” was deleted`);
  };
}
