import type { User } from '@tidelane/domain/model/user';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsConnected } from '../../store/useIsConnected';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { createStyles } from '../../ui/createStyles';
import { Graphic } from '../../ui/Graphic';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { EditNameSheet } from './EditNameSheet';
import { PhotoMenu } from './PhotoMenu';

interface ProfileCardProps {
  profile: User;
}

/** The user's photo, name and email, with the controls that change the first two. */
export function ProfileCard({ profile }: ProfileCardProps): ReactElement {
  const { id, display_name, email, avatar_url } = profile;
  const styles = useStyles();
  const isConnected = useIsConnected();
  const [openSheet, setOpenSheet] = useState<'name' | 'photo' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card style={styles.card}>
      <Touchable disabled={!isConnected} onPress={() => setOpenSheet('photo')}>
        <Avatar userId={id} name={display_name} photoUrl={avatar_url} size={56} />
        <Graphic label="Change photo" style={styles.cameraBadge}>
          <Icon icon={Camera} size="xs" color="onBrand" />
        </Graphic>
      </Touchable>
      <View style={styles.text}>
        <Text variant="heading">{display_name}</Text>
        <Text variant="caption" color="muted">
          {email}
        </Text>
      </View>
      <IconButton
        icon={Pencil}
        label="Edit name"
        variant="tinted"
        size="md"
        disabled={!isConnected}
        onPress={() => setOpenSheet('name')}
      />
      {openSheet === 'name' && <EditNameSheet name={display_name} onClose={closeSheet} />}
      {openSheet === 'photo' && <PhotoMenu hasPhoto={avatar_url !== null} onClose={closeSheet} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
}));
