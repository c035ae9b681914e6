import type { Profile } from '@tidecall/core/accounts/schemas';

export interface SessionState {
  user: Profile | null;
  /**
   * The server has ended this sign-in. `user` stays, so that their open draft and their queue stay
   * in view, but nothing is sent until someone signs in.
   */
  expired: boolean;
  /** The phone holds hidden data of an account that was deleted elsewhere. */
  accountDeleted: boolean;
  /** The session of a pending account deletion ended, so the account may still exist. */
  deletionFailed: boolean;
}

/** The account that requests can be sent as, if any. */
export function getSenderId({ user, expired }: SessionState): string | null {
  return user && !expired ? user.id : null;
}
