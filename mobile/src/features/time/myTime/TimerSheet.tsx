import type { ReactElement } from 'react';
import { useDocuments } from '../../../store/useDocuments';
import { usePermission } from '../../../store/useWorkspace';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { selectRunningTimer } from '../timerSelectors';
import { MyTimeSheet } from './MyTimeSheet';
import { RunningTimerCard } from './RunningTimerCard';

interface TimerSheetProps {
  onClose(): void;
}

/** My time or, where the user cannot track time, only a timer from elsewhere. Mount it to open it. */
export function TimerSheet({ onClose }: TimerSheetProps): ReactElement {
  const timer = useDocuments(selectRunningTimer);
  const canTrackTime = usePermission('edit_tasks');
  if (canTrackTime) return <MyTimeSheet onClose={onClose} />;
  return (
    <Sheet visible title="My time" onClose={onClose}>
      {timer ? <RunningTimerCard timer={timer} /> : <Text color="muted">No timer is running.</Text>}
    </Sheet>
  );
}
