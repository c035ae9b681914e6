import { finiteNumber } from '@tidecall/core/base-schemas';
import { fieldProblems, type FieldProblems } from '@tidecall/core/errors';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import { updateRequestSchema, type UpdateRequest } from '@tidecall/core/reports/entry-schemas';
import { UPDATE_CHANGES, type UpdateChange } from '@tidecall/core/reports/vocabulary';
import * as v from 'valibot';
import type { ReportForm } from './report-form';
import { draftPhotoSchema } from './report-form-schema';
import { withFallbackPosition } from './to-submission';

/** An update as entered so far. It is stored with its report until it is sent. */
export const updateDraftSchema = v.object({
  id: v.string(),
  change: v.nullable(v.picklist(UPDATE_CHANGES)),
  text: v.string(),
  photos: v.array(draftPhotoSchema),
  position: v.nullable(
    v.object({ lat: finiteNumber, lng: finiteNumber, accuracyM: v.nullable(finiteNumber) }),
  ),
});
export type UpdateDraft = v.InferOutput<typeof updateDraftSchema>;

export function createUpdateDraft(id: string): UpdateDraft {
  return { id, change: null, text: '', photos: [], position: null };
}

/** A choice alone is not worth storing: it takes one tap, and would be stale when reopened. */
export function hasUpdateContent({ text, photos, position }: UpdateDraft): boolean {
  return text.trim() !== '' || photos.length > 0 || position !== null;
}

interface UpdateContext {
  now: Date;
  /** Stamps a photo that has no position, if the update has none either. */
  reportPosition: Coordinates | null;
}

export function toUpdateRequest(
  { position, photos, ...draft }: UpdateDraft,
  { now, reportPosition }: UpdateContext,
): { ok: true; request: UpdateRequest } | { ok: false; problems: FieldProblems } {
  const parsed = v.safeParse(updateRequestSchema, {
    ...draft,
    ...position,
    kind: 'update',
    observedAt: now.toISOString(),
    photos: photos.map((photo) => withFallbackPosition(photo, position ?? reportPosition)),
  });
  return parsed.success
    ? { ok: true, request: parsed.output }
    : { ok: false, problems: fieldProblems(parsed.issues) };
}

export type UpdateChoice = Exclude<UpdateChange, 'correction'>;

interface UpdateSituation extends Pick<ReportForm, 'status' | 'setting'> {
  needsResponse: boolean;
  /** An earlier update said so, which may mean that `setting` no longer holds. */
  hasMoved: boolean;
}

export function listUpdateChoices(situation: UpdateSituation): UpdateChoice[] {
  const { status, setting, needsResponse, hasMoved } = situation;
  const isAlive = status !== 'dead';
  const isOffered: Record<UpdateChoice, boolean> = {
    no_change: true,
    weaker: isAlive && needsResponse,
    seems_dead: isAlive,
    swam_off: isAlive,
    moved: true,
    lost_sight: setting === 'sea' || hasMoved,
    must_leave: needsResponse,
    help_arrived: needsResponse,
  };
  return UPDATE_CHANGES.filter((change) => change !== 'correction').filter(
    (change) => isOffered[change],
  );
}
