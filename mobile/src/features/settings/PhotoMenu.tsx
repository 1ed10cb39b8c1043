import { compact } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import type { ImageOptions } from '../../services/FilePicker';
import { MenuSheet } from '../../ui/MenuSheet';
import { showToast } from '../../ui/showToast';
import { useSettingsWriter } from './useSettingsWriter';

/** The photo is a data URL in the profile and in each membership, so it must be small. */
const PHOTO_DIMENSION = 144;

/** The limit of `avatar_url` in backend/firestore.rules. */
const MAX_DATA_URL_LENGTH = 20_000;

interface PhotoMenuProps {
  hasPhoto: boolean;
  onClose(): void;
}

/** Takes, chooses or removes the profile photo. Mount it to open it. */
export function PhotoMenu({ hasPhoto, onClose }: PhotoMenuProps): ReactElement {
  const { filePicker } = useServices().device;
  const { updateProfile } = useSettingsWriter();

  async function pickPhoto(source: ImageOptions['source']): Promise<void> {
    try {
      const file = await filePicker.pickImage({ source, maxDimension: PHOTO_DIMENSION });
      if (!file) return;
      const dataUrl = await filePicker.readDataUrl(file);
      if (dataUrl.length <= MAX_DATA_URL_LENGTH) updateProfile({ avatar_url: dataUrl });
      else showToast({ message: 'That picture is too large. Choose a JPEG, or take a photo.' });
    } catch {
      showToast({ message: 'Could not get that photo. Check that Tidelane has access to it.' });
    }
  }

  const items = compact([
    { label: 'Take a photo', icon: Camera, onPress: () => void pickPhoto('camera') },
    { label: 'Choose a photo', icon: ImageIcon, onPress: () => void pickPhoto('library') },
    hasPhoto && {
      label: 'Remove photo',
      icon: Trash,
      isDestructive: true,
      onPress: () => updateProfile({ avatar_url: null }),
    },
  ]);
  return <MenuSheet visible title="Profile photo" items={items} onClose={onClose} />;
}
