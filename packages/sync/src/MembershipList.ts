import type { Member } from '@tidelane/domain/model/member';
import { queryMemberships } from '@tidelane/domain/workspaces/workspaceQueries';
import { differenceBy, isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { listenToQuery, type ListenerUpdate } from './remote/listeners';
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

  constructor(private readonly options: MembershipListOptions) {}

  async restoreMemberships(): Promise<void> {
    this.store.setState({
      memberships: await this.options.savedCopy.readDocuments<Member>(SAVED_NAME),
    });
  }

  /** Returns the unsubscribe function. */
  startListening(): () => void {
    const { firestore, userId } = this.options;
    return listenToQuery(firestore, queryMemberships(userId), update => this.applyUpdate(update));
  }

  private applyUpdate({ isFromServer, listAll }: ListenerUpdate<'members'>): void {
    this.options.onLinkChange(isFromServer);
    const previous = this.store.getState().memberships;
    const memberships = listAll();
    if (!isFromServer || isEqual(previous, memberships)) return;

    differenceBy(previous ?? [], memberships, membership => membership.workspace_id).forEach(
      this.options.onMembershipLost,
    );
    this.store.setState({ memberships });
    void this.options.savedCopy.writeValues({ [SAVED_NAME]: memberships });
  }
}
