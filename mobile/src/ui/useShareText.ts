import { useServices } from '../services/AppServices';
import { showToast } from './showToast';

/** Returns the function that opens the share sheet with `text` and reports a failure in a toast. */
export function useShareText(): (text: string) => void {
  const { sharing } = useServices().device;
  return text => {
    sharing.shareText(text).catch(() => showToast({ message: 'Could not share. Try again.' }));
  };
}
