import { requireImportableSize } from '@tidelane/domain/importing/importLimits';
import {
  readImportFile,
  readPastedText,
  type ImportSource,
} from '@tidelane/domain/importing/reading/readSource';
import { spacing } from '@tidelane/theme';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/AppServices';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormScrollView } from '../../ui/FormScrollView';
import { IconTile } from '../../ui/IconTile';
import { InlineNotice } from '../../ui/InlineNotice';
import { ListRow } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';
import { useSourceReader } from './useSourceReader';

interface SourcePickerProps {
  pastedText: string;
  onChangePastedText(text: string): void;
  onPick(source: ImportSource): void;
}

/** Reads a chosen file or pasted rows, and says what is wrong with them. */
export function SourcePicker({
  pastedText,
  onChangePastedText,
  onPick,
}: SourcePickerProps): ReactElement {
  const { filePicker } = useServices().device;
  const fileReader = useSourceReader(readPickedFile, onPick);
  const textReader = useSourceReader(async () => readPastedText(pastedText), onPick);

  async function readPickedFile(): Promise<ImportSource | null> {
    const file = await filePicker.pickDocument();
    if (!file) return null;
    requireImportableSize(file.sizeBytes);
    return readImportFile(file.name, await filePicker.readBytes(file));
  }

  return (
    <FormScrollView>
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
          title="A spreadsheet"
          subtitle="Excel, CSV or TSV, also from Jira, Asana and Todoist"
        />
        <ListRow
          leading={<IconTile icon={SquareKanban} tone="info" />}
          title="A Trello board"
          subtitle="In its menu: Print, export, and share, then Export as JSON"
        />
        {fileReader.errorMessage !== undefined && (
          <InlineNotice tone="danger" message={fileReader.errorMessage} />
        )}
        <Button
          label="Choose a file"
          icon={FileUp}
          isLoading={fileReader.isReading}
          onPress={fileReader.startReading}
        />
      </Card>
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon={ClipboardPaste} />}
          title="Or paste rows"
          subtitle="Cells copied with their column names, or one task on each line"
        />
        <TextField
          label="Pasted rows"
          isLabelHidden
          multiline
          autoCorrect={false}
          placeholder="Paste here"
          value={pastedText}
          onChangeText={onChangePastedText}
          error={textReader.errorMessage}
        />
        <Button variant="tinted" label="Preview rows" onPress={textReader.startReading} />
      </Card>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingTop: spacing.sm } });
