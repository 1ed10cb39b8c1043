import { usePreventRemove } from '@react-navigation/native';
import { formatCount } from '@tidelane/domain/formatCount';
import type { ImportChoices } from '@tidelane/domain/importing/previewImport';
import type { ImportSource } from '@tidelane/domain/importing/reading/readSource';
import { useEffect, useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { showToast } from '../../ui/showToast';
import { ImportRunStatus } from './ImportRunStatus';
import { ReviewTabs } from './ReviewTabs';
import { useImportPreview } from './useImportPreview';
import { useImportRun } from './useImportRun';

interface ImportReviewProps {
  source: ImportSource;
  onBack(): void;
}

/** The review of a source, then the progress of its import, which ends on the new board. */
export function ImportReview({ source, onBack }: ImportReviewProps): ReactElement {
  const navigation = useAppNavigation();
  const [choices, setChoices] = useState<ImportChoices>({});
  const preview = useImportPreview(source, choices);
  const run = useImportRun(preview);
  const { data: result, status, mutate, reset } = run.mutation;
  const taskCountText = formatCount(preview.tasks.length, 'task');

  usePreventRemove(status !== 'success', () => {
    if (status === 'idle') onBack();
    else if (status === 'error') reset();
    else showToast({ message: 'The import is still running.' });
  });

  // Runs after the render in which `usePreventRemove` stops blocking.
  useEffect(() => {
    if (!result) return;
    const message = result.wasAlreadyImported
      ? 'This was already imported. Use another name for a second copy.'
      : `Imported ${taskCountText}`;
    navigation.replace('Board', { projectId: result.projectId });
    showToast({ message });
  }, [result, taskCountText, navigation]);

  return status === 'idle' ? (
    <ReviewTabs
      source={source}
      preview={preview}
      choices={choices}
      onChange={setChoices}
      onImport={mutate}
    />
  ) : (
    <ImportRunStatus run={run} taskCountText={taskCountText} />
  );
}
