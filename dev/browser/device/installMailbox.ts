import { applyActionCode, confirmPasswordReset, type Auth } from 'firebase/auth';
import { EMULATOR_PROJECT_ID } from '../../emulators/projectId';
import { createDomElement } from './createDomElement';
import { showSystemDialog } from './showSystemDialog';

/** An email that the Auth emulator recorded instead of sending. */
interface ActionEmail {
  email: string;
  requestType: string;
  oobCode: string;
}

/** A tab on the window's edge, where it covers none of the app's controls. */
const BUTTON_STYLE = `
  position: fixed; right: 0; bottom: 160px; z-index: 10000; padding: 14px 6px;
  border: 0; border-radius: 10px 0 0 10px; background: CanvasText; color: Canvas;
  color-scheme: light dark; font: 600 13px system-ui; writing-mode: vertical-rl;
`;

/** Shows a button that opens the verification or password-reset email that this page requested. */
export function installMailbox(auth: Auth): void {
  const observer = new PerformanceObserver(entries => {
    const request = entries.getEntries().find(({ name }) => name.includes('accounts:sendOobCode'));
    if (request) void showMailButton(auth, new URL(request.name).origin);
  });
  observer.observe({ type: 'resource' });
}

async function showMailButton(auth: Auth, emulatorUrl: string): Promise<void> {
  const actionEmail = await fetchLatestEmail(auth, emulatorUrl);
  if (!actionEmail) return;
  const openEmail = actionEmail.requestType === 'VERIFY_EMAIL' ? verifyEmail : resetPassword;
  const button = createDomElement('button', { className: 'mailbox-button' }, 'Open email');
  button.style.cssText = BUTTON_STYLE;
  button.addEventListener('click', () => {
    button.remove();
    openEmail(auth, actionEmail).catch((error: Error) =>
      showSystemDialog({ title: 'The link failed', content: error.message, dismissLabel: 'Close' }),
    );
  });
  document.querySelector('.mailbox-button')?.remove();
  document.body.append(button);
}

async function fetchLatestEmail(
  { currentUser }: Auth,
  emulatorUrl: string,
): Promise<ActionEmail | undefined> {
  const response = await fetch(
    `${emulatorUrl}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as { oobCodes: ActionEmail[] };
  return oobCodes
    .filter(({ email, requestType }) =>
      currentUser ? email === currentUser.email : requestType === 'PASSWORD_RESET',
    )
    .at(-1);
}

async function verifyEmail(auth: Auth, { email, oobCode }: ActionEmail): Promise<void> {
  const isConfirmed = await showSystemDialog({
    title: `Email to ${email}`,
    content: 'Follow this link to verify your email address.',
    confirmLabel: 'Verify email',
    dismissLabel: 'Close',
  });
  if (!isConfirmed) return;
  await applyActionCode(auth, oobCode);
  // On a device, returning from the mail app emits an AppState change.
  document.dispatchEvent(new Event('visibilitychange'));
}

async function resetPassword(auth: Auth, { email, oobCode }: ActionEmail): Promise<void> {
  const input = createDomElement('input', { type: 'password', required: true, minLength: 8 });
  const isConfirmed = await showSystemDialog({
    title: `Email to ${email}`,
    content: createDomElement('label', {}, 'New password', input),
    confirmLabel: 'Reset password',
    dismissLabel: 'Close',
  });
  if (isConfirmed) await confirmPasswordReset(auth, oobCode, input.value);
}
