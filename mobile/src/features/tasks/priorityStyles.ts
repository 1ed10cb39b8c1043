import type { Priority } from '@tidelane/domain/model/task';
import type { Tone } from '@tidelane/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';
import type { IconComponent } from '../../ui/Icon';

/** Each entry is also the props of the priority's `Pill`. */
export const PRIORITY_STYLES: Record<Priority, { label: string; tone: Tone; icon: IconComponent }> =
  {
    urgent: { label: 'Urgent', tone: 'danger', icon: Flame },
    high: { label: 'High', tone: 'warning', icon: ChevronsUp },
    medium: { label: 'Medium', tone: 'info', icon: Equal },
    low: { label: 'Low', tone: 'neutral', icon: ChevronDown },
  };
