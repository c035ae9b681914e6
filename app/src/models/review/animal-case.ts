import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import {
  applyCorrections,
  findLatestUpdate,
  getLatestPosition,
  listTrackPoints,
  type TrackPoint,
} from '@tidecall/core/reports/current-report';
import { getUrgencyRank } from '@tidecall/core/reports/urgency';
import { STATES } from '@tidecall/core/reports/vocabulary';
import { buildTimeline, compareByTime } from './timeline';

/** The loaded reports of one animal. An unlinked report is a case of its own. */
export interface AnimalCase {
  /** The lead's id. The lead may be missing from `reports`. */
  id: string;
  /** The report that represents the case. */
  report: ReviewerReport;
  reports: ReviewerReport[];
}

export const getCaseId = ({ id, leadId }: ReviewerReport) => leadId ?? id;

/** The case that `report` represents, with those of `candidates` that are linked to it. */
export function createCase(report: ReviewerReport, candidates: ReviewerReport[] = []): AnimalCase {
  const id = getCaseId(report);
  const linked = candidates.filter((other) => other.id !== report.id && getCaseId(other) === id);
  return { id, report, reports: [report, ...linked] };
}

/** The most urgent report first, and the lead among equals. */
function compareRepresentatives(first: ReviewerReport, second: ReviewerReport) {
  return (
    getUrgencyRank(applyCorrections(first)) - getUrgencyRank(applyCorrections(second)) ||
    Number(first.leadId !== null) - Number(second.leadId !== null)
  );
}

/** Each case takes the position of its first report in `reports`. */
export function groupIntoCases(reports: ReviewerReport[]): AnimalCase[] {
  const casesById = new Map<string, AnimalCase>();
  for (const report of reports) {
    const id = getCaseId(report);
    const animalCase = casesById.get(id) ?? { id, report, reports: [] };
    animalCase.reports.push(report);
    if (compareRepresentatives(report, animalCase.report) < 0) animalCase.report = report;
    casesById.set(id, animalCase);
  }
  return [...casesById.values()];
}

const compareObservedAt = (first: { observedAt: string }, second: { observedAt: string }) =>
  Date.parse(first.observedAt) - Date.parse(second.observedAt);

export function getCasePosition({ report, reports }: AnimalCase): TrackPoint {
  return reports
    .map(getLatestPosition)
    .reduce(
      (latest, position) => (compareObservedAt(position, latest) > 0 ? position : latest),
      getLatestPosition(report),
    );
}

/** Returns one track, oldest point first, for each case with more than one position. */
export function listTracks(cases: AnimalCase[]) {
  return cases
    .map(({ id, report, reports }) => ({
      id,
      status: applyCorrections(report).status,
      points: reports.flatMap(listTrackPoints).sort(compareObservedAt),
    }))
    .filter(({ points }) => points.length > 1);
}

/** The latest update on any of the case's reports. A correction is not one. */
export function findLatestCaseUpdate({ reports }: AnimalCase) {
  return reports
    .flatMap((report) => findLatestUpdate(report) ?? [])
    .sort(compareObservedAt)
    .at(-1);
}

/** The latest update, message, state note or team note on any of the case's reports. */
export function findLatestComment({ reports }: AnimalCase) {
  return reports
    .flatMap((report) => buildTimeline(report))
    .sort(compareByTime)
    .map((item) => {
      const { kind } = item;
      if (kind === 'update') return { kind, change: item.update.change, text: item.update.text };
      if (kind === 'state') return { kind: 'message' as const, text: item.note };
      return { kind, text: 'text' in item ? item.text : null };
    })
    .filter(({ change, text }) => (change ? change !== 'correction' : text))
    .at(-1);
}

/** Linked reports take their lead's state and findings, so the most advanced case leads. */
function compareLeadCandidates({ report: first }: AnimalCase, { report: second }: AnimalCase) {
  const countFindings = ({ findings }: ReviewerReport) =>
    Object.values(findings).filter((value) => value !== null).length;
  return (
    Number(second.state === 'closed') - Number(first.state === 'closed') ||
    countFindings(second) - countFindings(first) ||
    STATES.indexOf(second.state) - STATES.indexOf(first.state) ||
    second.linkedCount - first.linkedCount ||
    Date.parse(first.receivedAt) - Date.parse(second.receivedAt)
  );
}

export interface LinkChange {
  reportId: string;
  /** Null unlinks. */
  leadId: string | null;
}

/** Returns the requests that merge `current` and `selected` into one case. */
export function planLinks(current: AnimalCase, selected: AnimalCase[]): LinkChange[] {
  const [lead = current, ...others] = [current, ...selected].sort(compareLeadCandidates);
  return others.map(({ id }) => ({ reportId: id, leadId: lead.id }));
}
