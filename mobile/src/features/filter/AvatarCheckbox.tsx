import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, type AvatarUser } from '../../ui/Avatar';
import { createStyles } from '../../ui/createStyles';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface AvatarCheckboxProps {
  user: AvatarUser;
  isSelected: boolean;
  onPress(): void;
}

/** A member's avatar, which has a ring and a check mark while it is selected. */
export function AvatarCheckbox({ user, isSelected, onPress }: AvatarCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={user.name}
      aria-checked={isSelected}
      haptic="selection"
      onPress={() => onPress()}
      style={[styles.target, isSelected && styles.selected]}
    >
      <Avatar {...user} size={36} />
      {isSelected && (
        <View style={styles.badge}>
          <Icon icon={Check} size="xs" color="onBrand" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.brand },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
