import { LABEL_KINDS } from '@tidelane/domain/labels/labelKinds';
import type { Label, LabelCollection } from '@tidelane/domain/model/label';
import { fetchCount } from '@tidelane/sync/remote/fetchCount';
import { withTimeout } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { useIsOnline } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirmAction';
import { showToast } from '../../ui/showToast';
import { describeAffectedTasks } from './describeAffectedTasks';
import { selectTaskCounts } from './labelSelectors';

const COUNT_TIMEOUT_MS = 10_000;

interface DeleteLabelButtonProps {
  collection: LabelCollection;
  label: Label;
  onDelete(): void;
}

/** Deletes a label or a category, after a confirmation that states how many tasks have it. */
export function DeleteLabelButton({
  collection,
  label,
  onDelete,
}: DeleteLabelButtonProps): ReactElement {
  const { noun, queryTasks } = LABEL_KINDS[collection];
  const { firestore } = useServices().firebase;
  const { dispatch } = useCommands();
  const isOnline = useIsOnline();
  const unarchivedCount = useDocuments(
    tables => selectTaskCounts(tables, collection)[label.id] ?? 0,
  );
  const [isCounting, setIsCounting] = useState(false);

  /** Archived tasks are not on the device. Resolves to null when the server does not answer. */
  async function fetchTotalCount(): Promise<number | null> {
    const query = queryTasks(label.workspace_id, label.id);
    setIsCounting(true);
    const taskCount = await withTimeout(() => fetchCount(firestore, query), COUNT_TIMEOUT_MS).catch(
      () => null,
    );
    setIsCounting(false);
    return taskCount;
  }

  async function deleteLabel(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${label.name}”?`,
      message: describeAffectedTasks(unarchivedCount, isOnline ? await fetchTotalCount() : null),
      confirmLabel: `Delete ${noun}`,
      isDestructive: true,
    });
    if (!isConfirmed || !dispatch(`${noun}.delete`, { id: label.id })) return;
    showToast({ message: `“${label.name}” deleted` });
    onDelete();
  }

  return (
    <Button
      variant="secondary"
      icon={Trash}
      label="Delete"
      isLoading={isCounting}
      onPress={deleteLabel}
    />
  );
}
