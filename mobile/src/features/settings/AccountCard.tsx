import Globe from 'lucide-react-native/icons/globe';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { useAppNavigation } from '../../store/routes';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useSignOut } from '../auth/useSignOut';

/** The time zone, Sign out and Delete account. */
export function AccountCard(): ReactElement {
  const navigation = useAppNavigation();
  const { timeZone } = useServices().device.getRegion();
  const signOut = useSignOut();

  return (
    <Card padding="rows">
      <ListRow
        title="Time zone"
        subtitle={`${timeZone.replace(/_/g, ' ')}, from this device`}
        leading={<IconTile icon={Globe} tone="neutral" />}
      />
      <ListRow
        title="Sign out"
        leading={<IconTile icon={LogOut} tone="neutral" />}
        hasChevron={false}
        onPress={() => void signOut()}
      />
      <ListRow
        title="Delete account"
        isDestructive
        leading={<IconTile icon={Trash} tone="danger" />}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
