import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSession } from '../../queries/session';

/**
 * Opens sign-in once when the server ends a sign-in. It waits while Start or the reporting flow is
 * showing, since nothing may come between a person and "Call now". Submit asks for itself.
 */
export function useReturnToSignIn() {
  const { user, expired, accountDeleted } = useSession();
  const hasEnded = expired || (accountDeleted && !user);
  const place = useSegments().join('/');
  const asked = useRef(false);

  useEffect(() => {
    if (!hasEnded) asked.current = false;
    if (!hasEnded || asked.current || place === '(tabs)' || /^(report|$)/.test(place)) return;
    asked.current = true;
    if (!place.startsWith('(auth)')) router.push('/sign-in');
  }, [hasEnded, place]);
}
