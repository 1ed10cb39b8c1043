import { usePreventRemove } from '@react-navigation/native';
import type { ImportSource } from '@tidelane/domain/importing/reading/readSource';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { usePermission } from '../../store/useWorkspace';
import { confirmDiscard } from '../../ui/confirmDiscard';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ImportReview } from './ImportReview';
import { SourcePicker } from './SourcePicker';

/** Makes a project of a spreadsheet or a Trello board: first the source, then its review. */
export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const canImport = usePermission('manage_projects');
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);

  usePreventRemove(!source && pastedText.trim() !== '', async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  if (source && canImport) return <ImportReview source={source} onBack={() => setSource(null)} />;
  return (
    <Screen header={<ScreenHeader title="Import a project" onBack={navigation.goBack} />}>
      {canImport ? (
        <SourcePicker
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onPick={setSource}
        />
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title="Only admins can import"
          message="Send your file to an admin of this workspace."
        />
      )}
    </Screen>
  );
}
