import { formatFileSize } from '@tidelane/domain/attachments/formatFileSize';
import { queryByTask } from '@tidelane/domain/data/scopeQueries';
import { LIMITS } from '@tidelane/domain/limits';
import { spacing } from '@tidelane/theme';
import { orderBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/AppServices';
import { useLiveQuery } from '../../store/useLiveQuery';
import { Card } from '../../ui/Card';
import { InlineNotice } from '../../ui/InlineNotice';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { LoadingState } from '../shell/LoadingState';
import type { TaskSectionProps } from '../tasks/taskProps';
import { AttachmentRow } from './AttachmentRow';
import { isViewableImage } from './isViewableImage';
import { ImageViewer } from './ImageViewer';
import { UploadPanel } from './UploadPanel';

const SIZE_LIMIT = formatFileSize(LIMITS.attachmentBytes, '.');

/** A task's files from the newest, and the ways to add one. */
export function AttachmentsSection({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { fileStore } = useServices();
  const { documents } = useLiveQuery(queryByTask('attachments', task));
  const [viewedImageId, setViewedImageId] = useState<string | null>(null);
  const attachments = orderBy(documents, ['created_at'], ['desc']);
  const hasAttachments = task.attachment_count > 0;

  return (
    <Card role="group" aria-label="Attachments" style={styles.card}>
      <SectionHeader
        title="Attachments"
        detail={hasAttachments ? task.attachment_count : undefined}
      />
      {!fileStore && (
        <InlineNotice
          title="File storage is not set up"
          message="Files cannot be added or opened in this version of Tidelane. Ask whoever provides the app to your team, or paste a link in a comment."
        />
      )}
      {fileStore && !hasAttachments && (
        <Text color="muted">
          {isReadOnly
            ? 'This task has no files.'
            : `Add a photo or any document of up to ${SIZE_LIMIT}.`}
        </Text>
      )}
      {fileStore && !isReadOnly && <UploadPanel task={task} fileStore={fileStore} />}
      {hasAttachments && attachments.length === 0 && <LoadingState rowCount={1} />}
      <View style={styles.rows}>
        {attachments.map(attachment => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            isReadOnly={isReadOnly}
            onViewImage={setViewedImageId}
          />
        ))}
      </View>
      <ImageViewer
        images={attachments.filter(attachment => isViewableImage(attachment.mime))}
        imageId={viewedImageId}
        onChange={setViewedImageId}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  rows: { marginRight: -spacing.md, marginBottom: -spacing.sm },
});
