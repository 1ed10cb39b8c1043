import { canDeleteAttachment } from '@tidelane/domain/attachments/attachmentRules';
import type { Attachment } from '@tidelane/domain/model/attachment';
import { compact } from 'es-toolkit';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { useCommands } from '../../store/useCommands';
import { useUserId } from '../../store/useSession';
import { useMembership } from '../../store/useWorkspace';
import { confirmAction } from '../../ui/confirmAction';
import { RowMenuButton } from '../tasks/RowMenuButton';
import type { AttachmentFile } from './useAttachmentFile';

interface AttachmentMenuButtonProps {
  attachment: Attachment;
  file: AttachmentFile;
  isReadOnly: boolean;
}

/** Open, Share and, for the uploader or an admin, Delete. All three need a file store. */
export function AttachmentMenuButton({
  attachment,
  file,
  isReadOnly,
}: AttachmentMenuButtonProps): ReactElement | null {
  const { id, project_id, task_id, file_name } = attachment;
  const { fileStore } = useServices();
  const { dispatch } = useCommands();
  const canDelete = canDeleteAttachment(attachment, useUserId(), useMembership()?.role);
  if (!fileStore) return null;

  async function deleteAttachment(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this file?',
      message: `${file_name} is deleted for everyone.`,
      confirmLabel: 'Delete file',
      isDestructive: true,
    });
    if (isConfirmed) dispatch('attachment.delete', { project_id, task_id, attachment_id: id });
  }

  const deleteItem = {
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    onPress: deleteAttachment,
  };
  const items = compact([
    { label: 'Open', icon: ExternalLink, onPress: file.openFile },
    { label: 'Share', icon: Share, onPress: file.shareFile },
    canDelete && !isReadOnly && deleteItem,
  ]);
  return <RowMenuButton title={file_name} items={items} />;
}
