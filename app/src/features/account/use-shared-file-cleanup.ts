import { useEffect } from 'react';
import { useDevice } from '../../providers/services';
import { useSession } from '../../queries/session';

/** Deletes exported files whenever the user or their role changes, and at launch. */
export function useSharedFileCleanup() {
  const { sharing } = useDevice();
  const { user } = useSession();
  useEffect(() => {
    // After a failure, the next launch tries again.
    sharing.deleteSharedFiles().catch(() => undefined);
  }, [sharing, user?.id, user?.role]);
}
