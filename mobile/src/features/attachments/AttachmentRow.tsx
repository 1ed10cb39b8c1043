import { formatFileSize } from '@tidelane/domain/attachments/formatFileSize';
import { getLocalDay } from '@tidelane/domain/days';
import type { Attachment } from '@tidelane/domain/model/attachment';
import FileX from 'lucide-react-native/icons/file-x';
import { memo, type ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { useDayFormat } from '../../store/useDayFormat';
import { useRegion } from '../../store/useRegion';
import { useUserLookup } from '../../store/useUserLookup';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { AttachmentMenuButton } from './AttachmentMenuButton';
import { FileTile } from './FileTile';
import { getFileAppearance } from './fileTypes';
import { isViewableImage } from './isViewableImage';
import { useAttachmentFile } from './useAttachmentFile';

interface AttachmentRowProps {
  attachment: Attachment;
  isReadOnly: boolean;
  onViewImage(attachmentId: string): void;
}

/** One attachment. A tap shows an image in the viewer and opens any other file in its app. */
export const AttachmentRow = memo(function AttachmentRow({
  attachment,
  isReadOnly,
  onViewImage,
}: AttachmentRowProps): ReactElement {
  const { fileStore } = useServices();
  const { decimalSeparator } = useRegion();
  const { formatRelativeDay } = useDayFormat();
  const getUser = useUserLookup();
  const file = useAttachmentFile(attachment);
  const isImage = isViewableImage(attachment.mime);
  const details = [
    formatFileSize(attachment.size_bytes, decimalSeparator),
    getUser(attachment.uploaded_by).name,
    formatRelativeDay(getLocalDay(attachment.created_at)),
  ];

  function handlePress(): void {
    if (file.errorMessage) file.reloadFile();
    else if (isImage) onViewImage(attachment.id);
    else void file.openFile();
  }

  return (
    <ListRow
      title={attachment.file_name}
      subtitle={details.join(' · ')}
      leading={
        file.errorMessage ? (
          <FileTile icon={FileX} tone="neutral" />
        ) : (
          <FileTile
            {...getFileAppearance(attachment.mime)}
            imageUrl={isImage ? file.url : undefined}
            onImageError={file.reportImageError}
          />
        )
      }
      actions={<AttachmentMenuButton attachment={attachment} file={file} isReadOnly={isReadOnly} />}
      onPress={fileStore && handlePress}
    >
      {file.errorMessage !== undefined && (
        <Text variant="caption" color="warning">
          {file.errorMessage}. Tap to retry.
        </Text>
      )}
    </ListRow>
  );
});
