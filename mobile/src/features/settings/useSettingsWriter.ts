import type { NotificationType } from '@tidelane/domain/model/notificationType';
import type { User } from '@tidelane/domain/model/user';
import type { OwnerWrite } from '@tidelane/sync/ownerWrites/OwnerWrite';
import { useSession } from '../../store/useSession';
import { showToast } from '../../ui/showToast';

/** A write shows at once, and is undone if the server refuses it. */
interface SettingsWriter {
  updateProfile(fields: Partial<Pick<User, 'display_name' | 'avatar_url' | 'time_zone'>>): void;
  setPref(type: NotificationType, enabled: boolean): void;
}

function showSaveError(): void {
  showToast({ message: 'Could not save your settings. Try again.' });
}

/** Writes the user's own documents directly. */
export function useSettingsWriter(): SettingsWriter {
  const { account, ownerWrites } = useSession();

  function addWrite(write: OwnerWrite): void {
    ownerWrites.addWrites([write]).catch(showSaveError);
  }

  return {
    updateProfile: fields =>
      addWrite({ kind: 'update', collection: 'users', key: { id: account.id }, fields }),
    setPref: (type, enabled) =>
      addWrite({
        kind: 'set',
        collection: 'prefs',
        key: { user_id: account.id, id: type },
        fields: { user_id: account.id, type, enabled },
      }),
  };
}
