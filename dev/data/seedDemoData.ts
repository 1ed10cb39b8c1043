import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { DEMO_LOGINS } from './demoLogins';

/** Creates the demo accounts unless they exist. */
export async function seedDemoData(): Promise<void> {
  const auth = getAuth(initializeApp());
  const { users } = await auth.getUsers(DEMO_LOGINS.map(({ email }) => ({ email })));
  if (users.length > 0) return;
  await Promise.all(
    DEMO_LOGINS.map(({ email, password }) =>
      auth.createUser({ email, password, emailVerified: true }),
    ),
  );
}
