import type { ReactElement } from 'react';
import { useSession } from '../../store/useSession';
import { OpenInvitations } from './OpenInvitations';
import { useEmailVerification } from './useEmailVerification';
import { VerifyEmailNotice } from './VerifyEmailNotice';

/** The user's invitations, or the request to verify the email address that they depend on. */
export function ReceivedInvitations(): ReactElement {
  const email = useSession().account.email.toLowerCase();
  const { data: isVerified, refetch } = useEmailVerification();

  async function checkVerification(): Promise<boolean> {
    return (await refetch({ throwOnError: true })).data === true;
  }

  if (isVerified) return <OpenInvitations email={email} />;
  return <VerifyEmailNotice email={email} checkVerification={checkVerification} />;
}
