import { ApiError, failedWith } from '../../services/api/api-error';
import type { Authorise } from '../../services/api/http-api';
import type { AccountState } from './account-state';
import type { Keyring } from './keyring';

/** A call belongs to whoever is signed in when it is made, even if it is repeated after a switch. */
export function authoriseCurrent(account: AccountState, keyring: Keyring): Authorise {
  return async (request) => {
    const { current } = account.get();
    if (!current || current.expired) throw new ApiError('not_signed_in');
    try {
      return await keyring.authoriser(current.keyId)(request);
    } catch (error) {
      if (failedWith(error, 'not_signed_in')) {
        // Unsaved, it is found out again at the next launch.
        await account.amend(current.keyId, { expired: true }).catch(() => undefined);
      }
      throw error;
    }
  };
}
