import type { Member } from '@tidelane/domain/model/member';
import { queryMemberships } from '@tidelane/domain/workspaces/workspaceQueries';
import { differenceBy, isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { listenToQuery } from './remote/listeners';
import type { SavedCopy } from './storage/SavedCopy';

const SAVED_NAME = 'memberships';

export interface MembershipListOptions {
  firestore: Firestore;
  userId: string;
  savedCopy: SavedCopy;
  onLinkChange(isLinkUp: boolean): void;
  onMembershipLost(membership: Member): void;
}

/** The user's memberships in all workspaces. */
export class MembershipList {
  /** `memberships` is null until the saved copy or the server has answered. */
  readonly store = createStore<{ memberships: Member[] | null }>(() => ({ memberships: null }));

  private unsubscribe: (() => void) | undefined;

  constructor(private readonly options: MembershipListOptions) {}

  async restoreMemberships(): Promise<void> {
    this.store.setState({
      memberships: await this.options.savedCopy.readDocuments<Member>(SAVED_NAME),
    });
  }

  startListening(): void {
    const { firestore, userId, onLinkChange } = this.options;
    this.stopListening();
    this.unsubscribe = listenToQuery(firestore, queryMemberships(userId), update => {
      onLinkChange(update.isFromServer);
      if (update.isFromServer) this.setMemberships(update.listAll());
    });
  }

  stopListening(): void {
    this.unsubscribe?.();
  }

  /**
   * Drops a membership whose workspace the rules deny. While other listeners are being denied,
   * Firestore can withhold the snapshot that reports the removal, so this also listens afresh.
   */
  dropMembership(workspaceId: string): void {
    const { memberships } = this.store.getState();
    if (memberships)
      this.setMemberships(memberships.filter(({ workspace_id }) => workspace_id !== workspaceId));
    this.startListening();
  }

  private setMemberships(memberships: Member[]): void {
    const previous = this.store.getState().memberships;
    if (isEqual(previous, memberships)) return;
    const lostMemberships = differenceBy(
      previous ?? [],
      memberships,
      member => member.workspace_id,
    );
    lostMemberships.forEach(this.options.onMembershipLost);
    this.store.setState({ memberships });
    void this.options.savedCopy.writeValues({ [SAVED_NAME]: memberships });
  }
}
