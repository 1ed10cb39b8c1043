import { SCALES } from '@tidelane/domain/scheduling/periods';
import { z } from 'zod';
import { setSavedValue, useSavedValue } from '../../store/savedValues';

const optionsSchema = z.object({ scale: z.enum(SCALES), grouping: z.enum(['column', 'person']) });

export type TimelineOptions = z.infer<typeof optionsSchema>;

const DEFAULT_OPTIONS: TimelineOptions = { scale: 'week', grouping: 'column' };

/** Returns the options that the user last chose for the project on this device, and their setter. */
export function useTimelineOptions(
  projectId: string,
): [TimelineOptions, (changes: Partial<TimelineOptions>) => void] {
  const name = `board/${projectId}/timeline`;
  const options = useSavedValue(name, optionsSchema) ?? DEFAULT_OPTIONS;
  return [options, changes => setSavedValue(name, { ...options, ...changes })];
}
