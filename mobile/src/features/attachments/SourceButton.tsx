import type { ReactElement } from 'react';
import { createStyles } from '../../ui/createStyles';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface SourceButtonProps {
  label: string;
  icon: IconComponent;
  disabled: boolean;
  onPress(): void;
}

/** A tile that opens the camera, the photo library or the document picker. */
export function SourceButton({ label, icon, disabled, onPress }: SourceButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} haptic="selection" onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="brand" />
      <Text variant="captionStrong" color="brand" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
}));
