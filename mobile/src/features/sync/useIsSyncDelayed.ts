import { isPending } from '@tidelane/sync/outbox/OutboxEntry';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useOutbox } from '../../store/useOutbox';
import { useSession } from '../../store/useSession';

/** An ordinary save or reconnect ends well within this time, so it shows no banner. */
const DELAY_THRESHOLD_MS = 5_000;

/** True while the device is offline, or a save or the link to Firestore is taking too long. */
export function useIsSyncDelayed(): boolean {
  const { isOnline, isLinkUp } = useStore(useSession().state);
  const oldestPendingTime = useOutbox(state => state.entries.find(isPending)?.command.issued_at);
  const [linkDownTime, setLinkDownTime] = useState<number>();
  useEffect(() => setLinkDownTime(isLinkUp ? undefined : Date.now()), [isLinkUp]);

  const isSaveDelayed = useIsPastThreshold(oldestPendingTime);
  const isLinkDelayed = useIsPastThreshold(linkDownTime);
  return !isOnline || isSaveDelayed || isLinkDelayed;
}

function useIsPastThreshold(startTime: number | undefined): boolean {
  const [checkedTime, setCheckedTime] = useState(() => Date.now());
  useEffect(() => {
    if (startTime === undefined) return;
    const deadline = startTime + DELAY_THRESHOLD_MS;
    const timer = setTimeout(
      () => setCheckedTime(Math.max(deadline, Date.now())),
      deadline - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [startTime]);
  return startTime !== undefined && checkedTime >= startTime + DELAY_THRESHOLD_MS;
}
