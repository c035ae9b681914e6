import { STATUSES } from '@tidecall/core/reports/vocabulary';
import { useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice, useEngine } from '../../providers/services';
import { useContent } from '../../queries/content';
import { createDraftStore } from './draft-store';
import { beginDraft, openStoredDraft } from './load-draft';
import type { ReportParams } from './open-report';

/** The report that the stack was opened for. Undefined while it is read, and null if there is none. */
export function useOpenedDraft() {
  const engine = useEngine();
  const { clock } = useDevice();
  // A link's query reaches only the screen, while a navigation's reaches its layout first.
  const [params] = useState({
    ...useGlobalSearchParams<ReportParams>(),
    ...useLocalSearchParams<ReportParams>(),
  });

  function begin() {
    const status = STATUSES.find((each) => each === params.status);
    if (!status) return null;
    const species = useContent.getState().species.find(({ id }) => id === params.species);
    const now = new Date(clock.now());
    return createDraftStore(engine.reports, beginDraft(engine, { status, species, now }));
  }

  const [store, setStore] = useState(() => (params.report ? undefined : begin()));
  const load = useEffectEvent((id: string) =>
    engine.reports
      .get(id)
      .then((report) =>
        report ? createDraftStore(engine.reports, openStoredDraft(engine, report)) : begin(),
      ),
  );
  useEffect(() => {
    if (params.report) load(params.report).then(setStore, () => setStore(null));
  }, [params]);
  return store;
}
