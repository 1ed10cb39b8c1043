import type { DayRange } from '@tidelane/domain/days';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Select } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/showToast';
import { Text } from '../../ui/Text';
import { RequestState } from './RequestState';
import { useClientSummary } from './useClientSummary';

interface ClientSummarySheetProps {
  clientNames: string[];
  initialClientName: string;
  range: DayRange;
  onClose(): void;
}

/** Previews one client's status summary and shares it as text. Mount it to open it. */
export function ClientSummarySheet({
  clientNames,
  initialClientName,
  range,
  onClose,
}: ClientSummarySheetProps): ReactElement {
  const { sharing } = useServices().device;
  const [clientName, setClientName] = useState(initialClientName);
  const request = useClientSummary(clientName, range);
  const summary = request.data;

  function shareSummary(text: string): void {
    sharing
      .shareText(text)
      .catch(() => showToast({ message: 'Could not share the summary. Try again.' }));
  }

  return (
    <Sheet
      visible
      title="Status summary"
      subtitle="Only this client's work is included"
      onClose={onClose}
      footer={
        summary !== undefined && (
          <Button label="Share summary" icon={Share2} onPress={() => shareSummary(summary)} />
        )
      }
    >
      <Select<string>
        label="Client"
        value={clientName}
        options={clientNames.map(name => ({ value: name, label: name }))}
        onChange={setClientName}
      />
      {summary === undefined ? (
        <RequestState request={request} />
      ) : (
        <Card>
          <Text selectable>{summary}</Text>
        </Card>
      )}
    </Sheet>
  );
}
