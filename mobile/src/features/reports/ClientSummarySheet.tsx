import type { DayRange } from '@tidelane/domain/days';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Select } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useShareText } from '../../ui/useShareText';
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
  const shareText = useShareText();
  const [clientName, setClientName] = useState(initialClientName);
  const request = useClientSummary(clientName, range);
  const summary = request.data;

  return (
    <Sheet
      visible
      title="Status summary"
      subtitle="Only this client's work is included"
      onClose={onClose}
      footer={
        summary !== undefined && (
          <Button label="Share summary" icon={Share2} onPress={() => shareText(summary)} />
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
