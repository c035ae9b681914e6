import { fieldProblems } from '@tidecall/core/errors';
import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections } from '@tidecall/core/reports/current-report';
import {
  findingsPatchSchema,
  reviewerEntryRequestSchema,
  type FindingsPatch,
  type ReviewerEntryRequest,
} from '@tidecall/core/reports/entry-schemas';
import { stateMoveSchema, type StateMove } from '@tidecall/core/reports/request-schemas';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import * as v from 'valibot';
import type { LinkChange } from '../../models/review/animal-case';
import { ApiError, failedWith } from '../../services/api/api-error';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { Random } from '../../services/random/random';

const SIGHTINGS_BATCH_SIZE = 5;

/** Throws the error that the server would give, so a form handles both alike. */
function parseRequest<Body>(schema: v.GenericSchema<unknown, Body>, body: unknown): Body {
  const { success, output, issues } = v.safeParse(schema, body);
  if (!success) throw new ApiError('validation_failed', { fields: fieldProblems(issues) });
  return output;
}

export async function addEntry(api: TidecallApi, reportId: string, entry: ReviewerEntryRequest) {
  return api.addEntry(reportId, parseRequest(reviewerEntryRequestSchema, entry));
}

export async function updateFindings(api: TidecallApi, reportId: string, patch: FindingsPatch) {
  return api.updateFindings(reportId, parseRequest(findingsPatchSchema, patch));
}

export interface MoveRequest extends StateMove {
  /** Stored first when `to` is `closed`, which requires `outcome`. */
  findings?: FindingsPatch;
}

export async function moveReport(api: TidecallApi, reportId: string, request: MoveRequest) {
  const move = parseRequest(stateMoveSchema, request);
  if (move.to !== 'closed') return api.moveReport(reportId, move);
  if (!request.findings?.outcome)
    throw new ApiError('validation_failed', { fields: { outcome: 'required' } });

  // Findings stay writable after closing, so this keeps those of a reviewer who closed first.
  const current = await api.getReviewerReport(reportId);
  if (current.state === 'closed') {
    if (current.history.some(({ id }) => id === move.id)) return current;
    throw new ApiError('state_out_of_date');
  }
  const { state } = await updateFindings(api, reportId, request.findings);
  return api.moveReport(reportId, { ...move, from: state });
}

export async function changeLinks(api: TidecallApi, changes: LinkChange[]) {
  const changedReports = [];
  for (const { reportId, leadId } of changes)
    changedReports.push(await api.setLead(reportId, leadId));
  return changedReports;
}

export interface SightingsDecision {
  /** As the reviewer saw them. */
  sightings: ReviewerReport[];
  findings: FindingsPatch;
  /** Called after each batch with the number of `sightings` closed or skipped so far. */
  onProgress?: (processedCount: number) => void;
}

function skipIfWithdrawn(error: unknown): ReviewerReport[] {
  if (failedWith(error, 'not_found', 'report_deleted')) return [];
  throw error;
}

/**
 * Returns the sightings that it closed. It skips any that was edited, withdrawn or taken, or became
 * urgent, since the reviewer saw it, so a repeat after a failure is safe.
 */
export async function closeSightings(
  api: TidecallApi,
  random: Random,
  { sightings, findings, onProgress }: SightingsDecision,
) {
  const patch = parseRequest(findingsPatchSchema, findings);
  if (!patch.outcome) throw new ApiError('validation_failed', { fields: { outcome: 'required' } });

  async function closeSighting({ id, revision }: ReviewerReport) {
    const current = await api.getReviewerReport(id);
    if (current.revision !== revision || current.needsResponse || isAcknowledged(current.state))
      return [];
    const speciesId =
      patch.speciesId ?? current.findings.speciesId ?? applyCorrections(current).speciesId;
    const isAccepted = patch.outcome === 'sighting_accepted';
    const { state } = await api.updateFindings(id, isAccepted ? { ...patch, speciesId } : patch);
    return [await api.moveReport(id, { id: random.uuid(), from: state, to: 'closed' })];
  }

  const closedReports = [];
  for (let start = 0; start < sightings.length; start += SIGHTINGS_BATCH_SIZE) {
    const batch = sightings.slice(start, start + SIGHTINGS_BATCH_SIZE);
    const results = batch.map((sighting) => closeSighting(sighting).catch(skipIfWithdrawn));
    closedReports.push(...(await Promise.all(results)).flat());
    onProgress?.(start + batch.length);
  }
  return closedReports;
}
