import { sendEmailVerification } from 'firebase/auth';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { InlineNotice } from '../../ui/InlineNotice';
import { showToast } from '../../ui/showToast';
import { getAuthErrorMessage } from '../auth/authErrors';

interface VerifyEmailNoticeProps {
  email: string;
  /** Resolves to whether `email` is verified now. */
  checkVerification(): Promise<boolean>;
}

function showAuthErrorToast(error: unknown): void {
  showToast({ message: getAuthErrorMessage(error) });
}

/** Asks the user to open the verification link, and sends it again on request. */
export function VerifyEmailNotice({
  email,
  checkVerification,
}: VerifyEmailNoticeProps): ReactElement {
  const { auth } = useServices().firebase;

  async function reportVerification(): Promise<void> {
    const isVerified = await checkVerification();
    showToast({
      message: isVerified
        ? 'Email verified'
        : 'Not verified yet. Open the link in the email first.',
    });
  }

  async function resendEmail(): Promise<void> {
    if (!auth.currentUser) return;
    await sendEmailVerification(auth.currentUser);
    showToast({ message: 'Email sent. Check your spam folder too.' });
  }

  return (
    <InlineNotice
      icon={MailCheck}
      title="Verify your email to see invitations"
      message={`Open the link that we sent to ${email}. You can create your own workspace meanwhile.`}
      actions={[
        {
          label: 'Check again',
          onPress: () => void reportVerification().catch(showAuthErrorToast),
        },
        { label: 'Resend email', onPress: () => void resendEmail().catch(showAuthErrorToast) },
      ]}
    />
  );
}
