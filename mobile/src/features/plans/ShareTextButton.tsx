import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useShareText } from '../../ui/useShareText';

interface ShareTextButtonProps {
  label: string;
  getText(): string;
}

/** Opens the device's share sheet with a text. */
export function ShareTextButton({ label, getText }: ShareTextButtonProps): ReactElement {
  const shareText = useShareText();
  return <IconButton icon={Share} label={label} onPress={() => shareText(getText())} />;
}
