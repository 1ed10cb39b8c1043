import { formatCount } from '@tidelane/domain/formatCount';
import type { ProjectFields } from '@tidelane/domain/projects/insertProject';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { BoardPreview } from './BoardPreview';
import { ColumnMapping } from './ColumnMapping';
import { ImportFooter } from './ImportFooter';
import { ImportNotes } from './ImportNotes';
import { ImportProjectSheet } from './ImportProjectSheet';
import type { ReviewProps } from './useImportPreview';

interface ReviewTabsProps extends ReviewProps {
  onImport(project: ProjectFields): void;
}

type Tab = 'board' | 'columns' | 'notes';

/** The board to come, the guessed columns and the notes, above the Import button. */
export function ReviewTabs({ onImport, ...reviewProps }: ReviewTabsProps): ReactElement {
  const { source, preview } = reviewProps;
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<Tab>('board');
  const [isNaming, setIsNaming] = useState(false);
  const tabs = compact<{ value: Tab; label: string } | false>([
    { value: 'board', label: 'Board' },
    source.kind === 'tables' && { value: 'columns', label: 'Columns' },
    { value: 'notes', label: formatCount(preview.notes.length, 'note') },
  ]);

  const header = (
    <ScreenHeader
      title="Check your import"
      subtitle={source.name || 'Pasted rows'}
      onBack={navigation.goBack}
    >
      <SegmentedControl<Tab> label="Preview" options={tabs} value={tab} onChange={setTab} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {tab === 'board' && <BoardPreview {...reviewProps} onShowNotes={() => setTab('notes')} />}
      {tab === 'columns' && <ColumnMapping {...reviewProps} />}
      {tab === 'notes' && <ImportNotes notes={preview.notes} />}
      <ImportFooter {...reviewProps} onPress={() => setIsNaming(true)} />
      {isNaming && (
        <ImportProjectSheet
          defaultName={source.name}
          onSubmit={onImport}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
