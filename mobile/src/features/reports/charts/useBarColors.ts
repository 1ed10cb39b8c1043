import { useTheme } from '../../../ui/useTheme';

interface BarColors {
  /** Billable time and task counts. */
  emphasized: string;
  /** Time that is not billable. */
  muted: string;
  track: string;
}

export function useBarColors(): BarColors {
  const { colors } = useTheme();
  return { emphasized: colors.accent, muted: colors.switchTrack, track: colors.border };
}
