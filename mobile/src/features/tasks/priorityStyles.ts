import type { Priority } from '@tidelane/domain/model/task';
import type { Tone } from '@tidelane/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';
import type { IconComponent } from '../../ui/Icon';
import { PRIORITY_LABELS } from './priorityLabels';

/** Each entry is also the props of the priority's `Pill`. */
export const PRIORITY_STYLES: Record<Priority, { label: string; tone: Tone; icon: IconComponent }> =
  {
    urgent: { label: PRIORITY_LABELS.urgent, tone: 'danger', icon: Flame },
    high: { label: PRIORITY_LABELS.high, tone: 'warning', icon: ChevronsUp },
    medium: { label: PRIORITY_LABELS.medium, tone: 'info', icon: Equal },
    low: { label: PRIORITY_LABELS.low, tone: 'neutral', icon: ChevronDown },
  };
