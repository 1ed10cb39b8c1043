import { getDocumentPath } from '@tidelane/domain/data/paths';
import type { NotificationType } from '@tidelane/domain/model/notificationType';
import type { User } from '@tidelane/domain/model/user';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { useServices } from '../../services/AppServices';
import { useUserId } from '../../store/useSession';
import { showToast } from '../../ui/showToast';

/** The listeners show a write at once, and undo it if the server refuses it. */
interface SettingsWriter {
  updateProfile(fields: Partial<Pick<User, 'display_name' | 'avatar_url' | 'time_zone'>>): void;
  setPref(type: NotificationType, enabled: boolean): void;
}

function showSaveError(): void {
  showToast({ message: 'Could not save your settings. Try again.' });
}

/** Writes the user's own documents directly. Call it only while `useIsConnected` is true. */
export function useSettingsWriter(): SettingsWriter {
  const { firestore } = useServices().firebase;
  const userId = useUserId();
  return {
    updateProfile(fields) {
      const path = getDocumentPath('users', { id: userId });
      updateDoc(doc(firestore, path), fields).catch(showSaveError);
    },
    setPref(type, enabled) {
      const path = getDocumentPath('prefs', { user_id: userId, id: type });
      setDoc(doc(firestore, path), { user_id: userId, type, enabled }).catch(showSaveError);
    },
  };
}
