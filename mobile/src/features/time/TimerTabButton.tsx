import type { Instant } from '@tidelane/domain/model/base';
import { formatClockMinutes } from '@tidelane/domain/time/durations';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { TimerSheet } from './myTime/TimerSheet';
import { RoundTabButton } from './RoundTabButton';
import { selectRunningTimer } from './timerSelectors';
import { useElapsedText } from './useElapsedText';

/** Shows the running time and opens My time. For a viewer, who tracks no time, it opens Reports. */
export function TimerTabButton(): ReactElement {
  const timer = useDocuments(selectRunningTimer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {timer ? (
        <RunningButton startedAt={timer.started_at} onOpenSheet={openSheet} />
      ) : (
        <IdleButton onOpenSheet={openSheet} />
      )}
      {isSheetOpen && <TimerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function RunningButton({
  startedAt,
  onOpenSheet,
}: {
  startedAt: Instant;
  onOpenSheet(): void;
}): ReactElement {
  const elapsed = useElapsedText(startedAt, formatClockMinutes);
  return (
    <RoundTabButton
      icon={Timer}
      label={`My time, timer running, ${elapsed}`}
      caption={elapsed}
      onPress={onOpenSheet}
    />
  );
}

function IdleButton({ onOpenSheet }: { onOpenSheet(): void }): ReactElement {
  const navigation = useAppNavigation();
  const canTrackTime = usePermission('edit_tasks');
  if (canTrackTime) return <RoundTabButton icon={Timer} label="My time" onPress={onOpenSheet} />;
  return (
    <RoundTabButton
      icon={ChartColumn}
      label="Open Reports"
      onPress={() => navigation.navigate('Reports')}
    />
  );
}
