import type { Attachment } from '@tidelane/domain/model/attachment';
import { spacing, themes } from '@tidelane/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { Overlay } from '../../ui/overlay/Overlay';
import { Text } from '../../ui/Text';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { ImageViewerPage } from './ImageViewerPage';

interface ImageViewerProps {
  images: Attachment[];
  /** The viewer is closed while no image has this id. */
  imageId: string | null;
  onChange(imageId: string | null): void;
}

/** Shows a task's images over the whole screen, always on the dark theme. */
export function ImageViewer({ images, imageId, onChange }: ImageViewerProps): ReactElement | null {
  const index = images.findIndex(({ id }) => id === imageId);
  const image = images[index];
  if (!image) return null;

  const closeViewer = (): void => onChange(null);
  const showAdjacentImage = (step: number): void => onChange(images[index + step]?.id ?? image.id);

  return (
    <Overlay onClose={closeViewer}>
      <ThemeProvider scheme="dark">
        <StatusBar barStyle="light-content" />
        <SafeAreaView role="dialog" aria-modal aria-label="Image viewer" style={styles.viewer}>
          <ImageViewerPage
            key={image.id}
            image={image}
            onSwipe={showAdjacentImage}
            onClose={closeViewer}
          />
          {images.length > 1 && (
            <View style={styles.pager}>
              <IconButton
                icon={ChevronLeft}
                label="Previous image"
                disabled={index === 0}
                onPress={() => showAdjacentImage(-1)}
              />
              <Text variant="captionStrong">
                {index + 1} of {images.length}
              </Text>
              <IconButton
                icon={ChevronRight}
                label="Next image"
                disabled={index === images.length - 1}
                onPress={() => showAdjacentImage(1)}
              />
            </View>
          )}
        </SafeAreaView>
      </ThemeProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: themes.dark.colors.background },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.sm,
  },
});
