import { queryByUser } from '@tidelane/domain/data/scopeQueries';
import { NOTIFICATION_TYPES, type NotificationType } from '@tidelane/domain/model/notificationType';
import { isPrefEnabled } from '@tidelane/domain/notifications/insertNotifications';
import type { ReactElement } from 'react';
import { useIsConnected } from '../../store/useIsConnected';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useUserId } from '../../store/useSession';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { SwitchRow } from '../../ui/SwitchRow';
import { NOTIFICATION_STYLES } from '../notifications/notificationStyles';
import { LoadingState } from '../shell/LoadingState';
import { useSettingsWriter } from './useSettingsWriter';

const TOGGLE_TEXTS: Record<NotificationType, { label: string; description: string }> = {
  assigned: { label: 'Assignments', description: 'A task is assigned to you' },
  commented: { label: 'Comments', description: 'Your tasks, and mentions' },
  moved: { label: 'Moved cards', description: 'Your task changes column' },
  due_soon: { label: 'Deadlines', description: 'At 9:00 the day before' },
  invited: { label: 'Invitations', description: 'To join a workspace' },
};

/** A switch for each notification type. It applies to the feed and to push, on all devices. */
export function NotificationToggles(): ReactElement {
  const isConnected = useIsConnected();
  const { setPref } = useSettingsWriter();
  const { documents: prefs, status } = useLiveQuery(queryByUser('prefs', useUserId()));

  if (status === 'loading') return <LoadingState rowCount={4} />;
  return (
    <Card padding="rows">
      {NOTIFICATION_TYPES.map(type => (
        <SwitchRow
          key={type}
          {...TOGGLE_TEXTS[type]}
          leading={<IconTile {...NOTIFICATION_STYLES[type]} />}
          value={isPrefEnabled(prefs.find(pref => pref.type === type))}
          disabled={!isConnected}
          onChange={enabled => setPref(type, enabled)}
        />
      ))}
    </Card>
  );
}
