import type { Instant } from '@tidelane/domain/model/base';
import { formatClockMinutes } from '@tidelane/domain/time/durations';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../ui/Pill';
import { useElapsedText } from './useElapsedText';

interface TimerPillProps {
  startedAt: Instant;
}

/** The live indicator of a running timer. */
export function TimerPill({ startedAt }: TimerPillProps): ReactElement {
  const elapsed = useElapsedText(startedAt, formatClockMinutes);
  return (
    <View accessible role="img" aria-label={`Timer running, ${elapsed}`}>
      <Pill label={elapsed} tone="success" icon={Timer} />
    </View>
  );
}
