import { useQuery, type DefinedUseQueryResult } from '@tanstack/react-query';
import { getIdToken, getIdTokenResult, reload, type Auth } from 'firebase/auth';
import { useServices } from '../../services/AppServices';
import { useOnForeground } from '../../store/useOnForeground';

/** Returns whether the user's email is verified, and checks again when the app becomes active. */
export function useEmailVerification(): DefinedUseQueryResult<boolean> {
  const { auth } = useServices().firebase;
  const verification = useQuery({
    queryKey: ['emailVerification'],
    queryFn: () => refreshVerification(auth),
    initialData: auth.currentUser?.emailVerified ?? false,
  });
  useOnForeground(() => void verification.refetch());
  return verification;
}

/** The rules and the functions read the ID token's claim, which changes only on a forced refresh. */
async function refreshVerification({ currentUser: user }: Auth): Promise<boolean> {
  if (!user) return false;
  const { claims } = await getIdTokenResult(user);
  if (claims.email_verified === true) return true;
  await reload(user);
  if (user.emailVerified) await getIdToken(user, true);
  return user.emailVerified;
}
