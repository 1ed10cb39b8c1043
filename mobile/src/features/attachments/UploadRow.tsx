import { spacing } from '@tidelane/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { FileTile } from './FileTile';
import type { Upload } from './Uploader';

interface UploadRowProps {
  upload: Upload;
  onRetry(): void;
  onDiscard(): void;
}

/** A running upload with its progress, or a failed one with Retry. */
export function UploadRow({ upload, onRetry, onDiscard }: UploadRowProps): ReactElement {
  const { file, progress, hasFailed } = upload;
  const isOnline = useIsOnline();
  return (
    <ListRow
      title={file.name}
      leading={
        hasFailed ? (
          <FileTile icon={CircleAlert} tone="danger" />
        ) : (
          <FileTile icon={CloudUpload} tone="brand" />
        )
      }
      actions={
        <>
          {hasFailed && (
            <Button
              label="Retry"
              variant="tinted"
              size="small"
              disabled={!isOnline}
              onPress={onRetry}
            />
          )}
          <IconButton
            icon={X}
            label={`Cancel the upload of ${file.name}`}
            color="muted"
            size="md"
            onPress={onDiscard}
          />
        </>
      }
      style={styles.row}
    >
      {hasFailed ? (
        <Text role="alert" variant="caption" color="danger">
          Upload failed
        </Text>
      ) : (
        <ProgressBar label={`Uploading ${file.name}`} progress={progress} style={styles.progress} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md, marginBottom: -spacing.sm },
  progress: { marginTop: spacing.sm },
});
