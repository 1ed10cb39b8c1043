import type { Task } from '@tidelane/domain/model/task';
import { spacing } from '@tidelane/theme';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/AppServices';
import type { FilePicker, LocalFile } from '../../services/FilePicker';
import type { FileStore } from '../../services/FileStore';
import { MAX_IMAGE_DIMENSION } from '../../services/imageCompression';
import { getErrorMessage } from '../../store/useCommands';
import { useIsOnline, useSession } from '../../store/useSession';
import type { IconComponent } from '../../ui/Icon';
import { InlineNotice } from '../../ui/InlineNotice';
import { showToast } from '../../ui/showToast';
import { compressImage } from './compressImage';
import { getSessionFiles } from './getSessionFiles';
import { SourceButton } from './SourceButton';
import type { Upload } from './Uploader';
import { UploadRow } from './UploadRow';

interface FileSource {
  label: string;
  icon: IconComponent;
  pickFile(picker: FilePicker): Promise<LocalFile | null>;
  failureMessage: string;
}

const FILE_SOURCES: FileSource[] = [
  {
    label: 'Camera',
    icon: Camera,
    pickFile: picker => picker.pickImage({ source: 'camera', maxDimension: MAX_IMAGE_DIMENSION }),
    failureMessage:
      "Could not take a photo. Allow the camera for Tidelane in your device's settings.",
  },
  {
    label: 'Photos',
    icon: Images,
    // The picker's compression drops a photo's location, which `compressImage` keeps on Android.
    pickFile: picker => picker.pickImage({ source: 'library', maxDimension: MAX_IMAGE_DIMENSION }),
    failureMessage: 'Could not read that photo. Choose another one.',
  },
  {
    label: 'Document',
    icon: FileUp,
    async pickFile(picker) {
      const file = await picker.pickDocument();
      return file && compressImage(picker, file);
    },
    failureMessage: 'Could not read that document. Choose another one.',
  },
];

interface UploadPanelProps {
  task: Task;
  fileStore: FileStore;
}

/** The three ways to attach a file, and the task's running and failed uploads. */
export function UploadPanel({ task, fileStore }: UploadPanelProps): ReactElement {
  const { device, firebase } = useServices();
  const isOnline = useIsOnline();
  const { uploader } = getSessionFiles(useSession(), firebase.firestore, fileStore);
  const { uploads } = useStore(uploader.store);
  const [notice, setNotice] = useState<{ title?: string; message: string }>();

  async function attachFile(source: FileSource): Promise<void> {
    setNotice(undefined);
    const file = await source
      .pickFile(device.filePicker)
      .catch(() => setNotice({ message: source.failureMessage }));
    if (!file) return;
    try {
      runUpload(uploader.createUpload(task, file));
    } catch (error) {
      setNotice({ title: `${file.name} was not attached`, message: getErrorMessage(error) });
    }
  }

  /** Reports an error in a toast, because the user may have left this screen by then. */
  function runUpload(upload: Upload): void {
    uploader.runUpload(upload).catch(error => {
      showToast({ message: `${upload.file.name} was not attached. ${getErrorMessage(error)}` });
    });
  }

  return (
    <>
      <View style={styles.sources}>
        {FILE_SOURCES.map(source => (
          <SourceButton
            key={source.label}
            label={source.label}
            icon={source.icon}
            disabled={!isOnline}
            onPress={() => void attachFile(source)}
          />
        ))}
      </View>
      {!isOnline && (
        <InlineNotice
          tone="warning"
          icon={CloudOff}
          message="Attachments need a connection. Add files when you are back online."
        />
      )}
      {notice && <InlineNotice tone="danger" {...notice} />}
      {uploads
        .filter(upload => upload.task.id === task.id)
        .map(upload => (
          <UploadRow
            key={upload.id}
            upload={upload}
            onRetry={() => runUpload(upload)}
            onDiscard={() => void uploader.cancelUpload(upload.id)}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
