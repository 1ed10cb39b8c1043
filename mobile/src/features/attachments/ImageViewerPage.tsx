import type { Attachment } from '@tidelane/domain/model/attachment';
import { spacing } from '@tidelane/theme';
import Share from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useAttachmentFile } from './useAttachmentFile';
import { ZoomableImage } from './ZoomableImage';

interface ImageViewerPageProps {
  image: Attachment;
  onSwipe(step: number): void;
  onClose(): void;
}

/** One image of the viewer, below its name and actions. */
export function ImageViewerPage({ image, onSwipe, onClose }: ImageViewerPageProps): ReactElement {
  const file = useAttachmentFile(image);
  return (
    <>
      <View style={styles.header}>
        <IconButton icon={X} label="Close" onPress={onClose} />
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {image.file_name}
        </Text>
        <IconButton icon={Share} label="Share" onPress={file.shareFile} />
      </View>
      <View style={styles.content}>
        {file.errorMessage !== undefined && (
          <ErrorState title={file.errorMessage} onRetry={file.reloadFile} />
        )}
        {file.url !== undefined && (
          <ZoomableImage
            url={file.url}
            label={image.file_name}
            onError={file.reportImageError}
            onSwipe={onSwipe}
          />
        )}
        {!file.url && !file.errorMessage && <ActivityIndicator aria-label="Loading" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1 },
  content: { flex: 1, justifyContent: 'center' },
});
