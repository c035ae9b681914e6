import type { Species } from '@tidecall/core/content/schemas';
import type { Status } from '@tidecall/core/reports/vocabulary';
import type { Engine } from '../../engine/create-engine';
import { newForm, withSpecies } from '../../models/form/form-changes';
import type { ReportForm } from '../../models/form/report-form';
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

/** Reads nothing from disk, so the Emergency panel has nothing to wait for. */
export function beginDraft(
  engine: Engine,
  { status, species, now }: { status: Status; species?: Species; now: Date },
): OpenedDraft {
  const form = { ...newForm(status, now), activity: recallActivity(engine, now) };
  return {
    identity: engine.reports.newIdentity(),
    form: withProfileContact(withSpecies(form, species ?? null), engine),
    stage: 'untouched',
  };
}

/** Null if this person has no such report. */
export async function loadDraft(engine: Engine, id: string): Promise<OpenedDraft | null> {
  const report = await engine.reports.get(id);
  if (!report) return null;
  const { refCode, form, ownerId, revision } = report;
  const identity = { id, refCode };
  if (revision > 0) return { identity, form, stage: 'submitted' };
  return { identity, form: ownerId ? form : withProfileContact(form, engine), stage: 'draft' };
}
