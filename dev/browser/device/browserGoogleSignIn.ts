import { startCase } from 'es-toolkit';
import type { GoogleSignIn } from '../../../mobile/src/services/DeviceServices';
import { createDomElement } from './createDomElement';
import { showSystemDialog } from './showSystemDialog';

const DEFAULT_ACCOUNT_EMAIL = 'robin.hale@google.test';

/** The Auth emulator accepts the JSON of a token's claims in place of a signed ID token. */
function createUnsignedIdToken(email: string): string {
  const name = startCase(email.slice(0, email.indexOf('@')));
  return JSON.stringify({ sub: email, email, email_verified: true, name });
}

export const browserGoogleSignIn: GoogleSignIn = {
  async requestIdToken() {
    const emailInput = createDomElement('input', {
      type: 'email',
      required: true,
      value: DEFAULT_ACCOUNT_EMAIL,
    });
    const isConfirmed = await showSystemDialog({
      title: 'Choose an account',
      content: createDomElement('label', {}, 'Google account', emailInput),
      confirmLabel: 'Continue',
      dismissLabel: 'Cancel',
    });
    return isConfirmed ? createUnsignedIdToken(emailInput.value) : null;
  },

  async signOut() {
    // The prompt keeps no session.
  },
};
