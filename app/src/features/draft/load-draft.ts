import type { Species } from '@tidecall/core/content/schemas';
import type { Status } from '@tidecall/core/reports/vocabulary';
import isEqual from 'fast-deep-equal';
import type { Engine } from '../../engine/create-engine';
import { newForm, withSpecies } from '../../models/form/form-changes';
import type { ReportForm } from '../../models/form/report-form';
import type { ReportIdentity, StoredReport } from '../../models/report/stored-report';
import { recallActivity } from './days-activity';
import type { OpenedDraft } from './draft-store';

function withProfileContact(form: ReportForm, { session }: Engine): ReportForm {
  const { user } = session.getState();
  if (!user) return form;
  return {
    ...form,
    contactName: form.contactName || user.displayName,
    contactPhone: form.contactPhone || user.phone,
  };
}

/** Needs no engine, so the Emergency panel has nothing to wait for. */
export function beginDraft(
  identity: ReportIdentity,
  { status, species, now }: { status: Status; species?: Species; now: Date },
): OpenedDraft {
  const form = withSpecies(newForm(status, now), species ?? null);
  return { identity, form, storedForm: undefined, stage: 'untouched' };
}

/** Fills a new form's blank contact fields from the profile, and its activity from earlier today. */
export function prefillForm(form: ReportForm, engine: Engine, now: Date): ReportForm {
  const activity = form.activity ?? recallActivity(engine, now);
  const prefilledForm = { ...withProfileContact(form, engine), activity };
  // The draft store skips its render and its write if it gets the same object back.
  return isEqual(prefilledForm, form) ? form : prefilledForm;
}

/** A new sighting of the same kind of animal, in the same setting and activity as `previous`. */
export function beginNextSighting(
  engine: Engine,
  previous: Pick<ReportForm, 'group' | 'speciesId' | 'speciesHint' | 'setting' | 'activity'>,
  now: Date,
): OpenedDraft {
  const { group, speciesId, speciesHint, setting, activity } = previous;
  const draft = beginDraft(engine.reports.newIdentity(), { status: 'sighting', now });
  const form = { ...draft.form, group, speciesId, speciesHint, setting, activity };
  return { ...draft, form: withProfileContact(form, engine) };
}

export function openStoredDraft(engine: Engine, report: StoredReport): OpenedDraft {
  const { id, refCode, form, ownerId, baseForm, refusal } = report;
  const identity = { id, refCode };
  if (baseForm ?? refusal) return { identity, form, storedForm: form, stage: 'submitted' };
  const prefilled = ownerId ? form : withProfileContact(form, engine);
  return { identity, form: prefilled, storedForm: form, stage: 'draft' };
}
