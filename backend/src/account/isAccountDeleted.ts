import { auth } from '../firestore/database';

/** A disabled account is not deleted. */
export async function isAccountDeleted(userId: string): Promise<boolean> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.length === 0;
}
