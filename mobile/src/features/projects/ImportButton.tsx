import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { Button } from '../../ui/Button';

interface ImportButtonProps {
  onNavigate?(): void;
}

/** Opens the import of a spreadsheet or a Trello board. */
export function ImportButton({ onNavigate }: ImportButtonProps): ReactElement {
  const navigation = useAppNavigation();
  function openImport(): void {
    onNavigate?.();
    navigation.navigate('Import');
  }
  return (
    <Button
      variant="ghost"
      size="small"
      icon={FileSpreadsheet}
      label="Import from a spreadsheet or Trello"
      onPress={openImport}
    />
  );
}
