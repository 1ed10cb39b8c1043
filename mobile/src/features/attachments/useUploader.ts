import type { Session } from '@tidelane/sync/Session';
import type { FileStore } from '../../services/FileStore';
import { useSession } from '../../store/useSession';
import { Uploader } from './Uploader';

const uploadersBySession = new WeakMap<Session, Uploader>();

/** Returns the session's uploader, so that an upload continues after its screen closes. */
export function useUploader(fileStore: FileStore): Uploader {
  const session = useSession();
  const uploader = uploadersBySession.get(session) ?? new Uploader(session, fileStore);
  uploadersBySession.set(session, uploader);
  return uploader;
}
