import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Engine } from '../../engine/create-engine';
import type { Reports, SubmitResult } from '../../engine/reports/reports';
import { coalesce } from '../../lib/coalesce';
import type { UpdateForm, ReportForm } from '../../models/form/report-form';
import type { ReportIdentity } from '../../models/report/stored-report';
import { isStorageFull } from '../../services/files/storage-full';

type FormWrite<Result> = (...formArguments: Parameters<Reports['saveDraft']>) => Promise<Result>;

export interface OpenedDraft {
  identity: ReportIdentity;
  form: ReportForm;
  /** As last read or written. A write applies only what differs from it. */
  storedForm: ReportForm | undefined;
  /** `untouched` is a report that has only been looked at. It is not on disk. */
  stage: 'untouched' | 'draft' | 'submitted';
}

export interface Draft extends OpenedDraft {
  /** Why the last write failed. The form stays in memory, and the next write tries again. */
  saveFailure: 'storageFull' | 'unknown' | null;
  /** For what the reporter enters. It is saved at once. */
  updateForm: UpdateForm;
  /** For what the phone finds out by itself, which makes no draft. */
  observe: UpdateForm;
  /** Never rejects: see `saveFailure`. */
  save: () => Promise<void>;
  /** Null if it could not be saved. */
  submit: () => Promise<SubmitResult | null>;
  /** Switches the flow's screens to `opened`. Saves nothing. */
  replace: (opened: OpenedDraft) => void;
}

/** The form can be changed at once. Its writes wait for `loadEngine`. */
export function createDraftStore(
  loadEngine: () => Promise<Engine>,
  opened: OpenedDraft,
): StoreApi<Draft> {
  return createStore<Draft>((set, get) => {
    async function writeForm<Result>(
      selectWrite: (reports: Reports) => FormWrite<Result>,
    ): Promise<Result | null> {
      const { identity, form, storedForm } = get();
      set({ storedForm: form });
      try {
        const write = selectWrite((await loadEngine()).reports);
        const result = await write(identity, form, storedForm);
        if (get().saveFailure) set({ saveFailure: null });
        return result;
      } catch (error) {
        // What is on disk is now unknown, so the next write replaces the whole form.
        set({
          storedForm: undefined,
          saveFailure: isStorageFull(error) ? 'storageFull' : 'unknown',
        });
        return null;
      }
    }

    // No timer, so a kill loses at most the write in flight. Fast typing shares writes instead.
    const writeLatest = coalesce(async () => {
      await writeForm((reports) => reports.saveDraft);
    });

    function save() {
      if (get().stage === 'untouched') set({ stage: 'draft' });
      return writeLatest();
    }

    function changes(change: Parameters<UpdateForm>[0]): boolean {
      const form = change(get().form);
      if (form === get().form) return false;
      set({ form });
      return true;
    }

    return {
      ...opened,
      saveFailure: null,
      save,
      replace: (next) => set({ ...next, saveFailure: null }),
      updateForm(change) {
        if (changes(change)) void save();
      },
      observe(change) {
        if (changes(change) && get().stage !== 'untouched') void save();
      },
      async submit() {
        if (get().stage === 'untouched') set({ stage: 'draft' });
        const result = await writeForm((reports) => reports.submit);
        if (result?.ok) set({ stage: 'submitted' });
        return result;
      },
    };
  });
}
