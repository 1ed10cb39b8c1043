import type { Session } from '@tidelane/sync/Session';
import type { Firestore } from 'firebase/firestore';
import type { FileStore } from '../../services/FileStore';
import { deviceStorage } from '../../store/deviceStorage';
import { FileCleaner } from './FileCleaner';
import { Uploader } from './Uploader';

interface SessionFiles {
  uploader: Uploader;
  cleaner: FileCleaner;
}

const filesBySession = new WeakMap<Session, SessionFiles>();

/** Returns the same objects for a whole session, so that an upload outlasts its screen. */
export function getSessionFiles(
  session: Session,
  firestore: Firestore,
  fileStore: FileStore,
): SessionFiles {
  let files = filesBySession.get(session);
  if (!files) {
    const cleaner = new FileCleaner({
      session,
      fileStore,
      firestore,
      storage: deviceStorage,
      getTime: () => Date.now(),
    });
    files = { cleaner, uploader: new Uploader(session, fileStore, cleaner) };
    filesBySession.set(session, files);
  }
  return files;
}
