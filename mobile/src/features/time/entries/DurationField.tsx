import { formatDuration } from '@tidelane/domain/time/durations';
import { durationTextSchema, exceedsReviewThreshold } from '@tidelane/domain/time/entryRules';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';
import { TextField } from '../../../ui/TextField';

const COMMON_DURATIONS = ['15m', '30m', '1h', '2h', '4h'];

interface DurationFieldProps {
  value: string;
  error: string | undefined;
  onChange(text: string): void;
}

/** Takes a duration in any usual notation and shows how it was understood. */
export function DurationField({ value, error, onChange }: DurationFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        label="Duration"
        value={value}
        error={error}
        hint={describeDuration(value)}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChange}
      />
      <ChipRow label="Common durations">
        {COMMON_DURATIONS.map(text => (
          <Chip key={text} label={text} onPress={() => onChange(text)} />
        ))}
      </ChipRow>
    </View>
  );
}

function describeDuration(text: string): string {
  const { data: seconds } = durationTextSchema.safeParse(text);
  if (seconds === undefined) return 'For example 1h 30m, 1:30, 1.5 or 90m';
  const suffix = exceedsReviewThreshold(seconds)
    ? '. An entry this long is flagged for review.'
    : '';
  return `Understood as ${formatDuration(seconds)}${suffix}`;
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
