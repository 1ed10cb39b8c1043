import type { NotificationType } from '@tidelane/domain/model/notificationType';
import type { Tone } from '@tidelane/theme';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { IconComponent } from '../../ui/Icon';

export const NOTIFICATION_STYLES: Record<NotificationType, { icon: IconComponent; tone: Tone }> = {
  assigned: { icon: UserPlus, tone: 'brand' },
  commented: { icon: MessageCircle, tone: 'info' },
  moved: { icon: ArrowRightLeft, tone: 'neutral' },
  due_soon: { icon: CalendarClock, tone: 'warning' },
  invited: { icon: Mail, tone: 'success' },
};
