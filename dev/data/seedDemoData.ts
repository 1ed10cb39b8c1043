import { createDemoWorkspace } from './demo/createDemoWorkspace';
import { DEMO_LOGINS, getDemoEmail } from './demoLogins';
import { auth } from './server';

/** Creates the sample agency with the demo logins, unless one of them exists. */
export async function seedDemoData(): Promise<void> {
  const { users } = await auth.getUsers(DEMO_LOGINS.map(({ email }) => ({ email })));
  if (users.length > 0) return;
  await createDemoWorkspace(person => ({ id: `demo-${person}`, email: getDemoEmail(person) }));
}
