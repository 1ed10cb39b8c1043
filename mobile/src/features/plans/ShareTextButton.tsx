import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/showToast';

interface ShareTextButtonProps {
  label: string;
  getText(): string;
}

/** Opens the device's share sheet with a text. */
export function ShareTextButton({ label, getText }: ShareTextButtonProps): ReactElement {
  const { sharing } = useServices().device;

  function shareText(): void {
    sharing.shareText(getText()).catch(() => showToast({ message: 'Could not share. Try again.' }));
  }

  return <IconButton icon={Share} label={label} onPress={shareText} />;
}
