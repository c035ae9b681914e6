import { STATUSES } from '@tidecall/core/reports/vocabulary';
import { useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { createReportIdentity } from '../../engine/reports/report-identity';
import { useDevice, useEngineLoader } from '../../providers/services';
import { useContent } from '../../queries/content';
import { createDraftStore } from './draft-store';
import { beginDraft, openStoredDraft, prefillForm } from './load-draft';
import type { ReportParams } from './open-report';

/** The report that the stack was opened for. Undefined while it is read, and null if there is none. */
export function useOpenedDraft() {
  const { loadEngine } = useEngineLoader();
  const { clock, random } = useDevice();
  // A link's query reaches only the screen, while a navigation's reaches its layout first.
  const [params] = useState({
    ...useGlobalSearchParams<ReportParams>(),
    ...useLocalSearchParams<ReportParams>(),
  });

  function createNewStore() {
    const status = STATUSES.find((each) => each === params.status);
    if (!status) return null;
    const species = useContent.getState().species.find(({ id }) => id === params.species);
    const now = new Date(clock.now());
    const draft = beginDraft(createReportIdentity(random), { status, species, now });
    return createDraftStore(loadEngine, draft);
  }

  const [store, setStore] = useState(() => (params.report ? undefined : createNewStore()));

  const loadStore = useEffectEvent(async () => {
    const engine = await loadEngine();
    const report = params.report && (await engine.reports.get(params.report));
    if (report) return createDraftStore(loadEngine, openStoredDraft(engine, report));
    const newStore = store ?? createNewStore();
    newStore?.getState().observe((form) => prefillForm(form, engine, new Date(clock.now())));
    return newStore;
  });
  useEffect(() => void loadStore().then(setStore, () => setStore(null)), []);
  return store;
}
