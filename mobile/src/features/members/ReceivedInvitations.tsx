export function ReceivedInvitations(): null {
  return null;
}
