import { radii, type Tone } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { useTheme } from '../../ui/useTheme';

interface FileTileProps {
  icon: IconComponent;
  tone: Tone;
  /** A thumbnail that replaces the icon. */
  imageUrl?: string;
  onImageError?(): void;
}

/** The square before a file's name. Decorative. */
export function FileTile({ icon, tone, imageUrl, onImageError }: FileTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      {imageUrl ? (
        <Image
          source={{ uri: imageUrl }}
          resizeMethod="resize"
          onError={onImageError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={icon} size="lg" color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
  },
});
