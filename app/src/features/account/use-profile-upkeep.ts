import { useEffect } from 'react';
import { useAppActive } from '../../hooks/use-app-active';
import { getSenderId } from '../../models/session-state';
import { useDevice, useEngine } from '../../providers/services';
import { useSession } from '../../queries/session';
import { matchProfileLanguage } from '../language/language-choice';

// With no signal the stored profile stands, and the next launch or reconnection tries again.
const ignoreFailure = () => undefined;

/** Keeps the role and the language in step with the server. */
export function useProfileUpkeep() {
  const engine = useEngine();
  const { network } = useDevice();
  const { user } = useSession();
  const active = useAppActive();

  useEffect(() => {
    matchProfileLanguage(engine).catch(ignoreFailure);
  }, [engine, user?.id, user?.language]);

  useEffect(() => {
    if (!active) return;
    function refresh() {
      if (engine.session.getState().expired) engine.session.checkForDeletion().catch(ignoreFailure);
      if (!getSenderId(engine.session.getState())) return;
      engine.session
        .refreshProfile()
        .then(() => matchProfileLanguage(engine))
        .catch(ignoreFailure);
    }
    refresh();
    return network.onReconnect(refresh);
  }, [engine, network, active]);
}
