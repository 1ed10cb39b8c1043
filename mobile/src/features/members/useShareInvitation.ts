import { useMembership } from '../../store/useWorkspace';
import { useShareText } from '../../ui/useShareText';

/** Returns the function that opens the share sheet with a message for the invited `emails`. */
export function useShareInvitation(): (emails: string[]) => void {
  const shareText = useShareText();
  const workspaceName = useMembership()?.workspace_name;
  return emails => {
    // A message to several people does not reveal their addresses to each other.
    const address = emails.length === 1 ? emails[0] : 'the email address that I invited';
    shareText(
      `I invited you to ${workspaceName} on Tidelane. Open the app, sign in or create an account with ${address}, and tap Accept.`,
    );
  };
}
