import type {
  NearbyReports,
  ReviewerReport,
  Summary,
  SummaryRow,
} from '@tidecall/core/reports/answer-schemas';
import { applyCorrections, listTrackPoints } from '@tidecall/core/reports/current-report';
import { findingsPatchSchema, leadRequestSchema } from '@tidecall/core/reports/entry-schemas';
import { diffFindings, isOccurrence } from '@tidecall/core/reports/findings';
import { planLink, planLinkSteps } from '@tidecall/core/reports/link-rules';
import {
  listCompatibleGroups,
  listSearchCentres,
  rankNearbyReports,
  selectNearbyIds,
} from '@tidecall/core/reports/nearby';
import {
  reportFilterSchema,
  stateMoveSchema,
  summaryQuerySchema,
} from '@tidecall/core/reports/request-schemas';
import { planReviewerMove, planStepsTo } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { hongKongClock } from '@tidecall/core/time';
import type { FakeAccounts } from './fake-accounts';
import { parseReportId } from './fake-reports';
import { parse, Refusal } from './refusal';
import type { ReportRow, ReportStore } from './report-store';
import type { ReportViews } from './report-views';

type Token = string | undefined;

/** The routes that only a reviewer can call. */
export function createFakeReview(
  { authenticateReviewer }: FakeAccounts,
  store: ReportStore,
  { serialiseForReviewer, getEffectiveReport, filterRows }: ReportViews,
) {
  function requireRow(id: string): ReportRow {
    const row = store.rows.get(parseReportId(id));
    if (!row) throw new Refusal('not_found');
    return row;
  }

  function linkReport(row: ReportRow, targetId: string, reviewerId: string) {
    const toMember = (member: ReportRow) => ({
      ...applyCorrections(member.report),
      leadId: member.leadId,
      row: member,
    });
    const plan = planLink(toMember(row), targetId, store.listRows().map(toMember));
    if (!plan.ok) throw new Refusal('validation_failed', { leadId: plan.reason });
    const { lead, newFollowers } = plan;
    for (const member of [lead, ...newFollowers]) {
      store.applySteps(member.row, planLinkSteps(member.state, lead), reviewerId);
    }
    for (const follower of newFollowers) {
      follower.row.leadId = lead.id;
      store.appendEntry(follower.row, { kind: 'link', leadRefCode: lead.refCode }, reviewerId);
      store.markUpdated(lead.row);
    }
  }

  return {
    moveState(token: Token, id: string, body: unknown): ReviewerReport {
      const reviewer = authenticateReviewer(token);
      const move = parse(stateMoveSchema, body);
      const row = requireRow(id);
      if (row.report.history.some((change) => change.id === move.id))
        return serialiseForReviewer(row);
      const hasOutcome = store.getLead(row).findings.outcome !== null;
      const plan = planReviewerMove(row.report.state, move, { hasOutcome });
      if (!plan.ok) {
        throw plan.reason === 'illegal'
          ? new Refusal('validation_failed', { to: 'invalid' })
          : new Refusal('state_out_of_date');
      }
      Object.assign(plan.steps.at(-1)!, { id: move.id, note: move.note || null });
      store.applySteps(row, plan.steps, reviewer.id);
      for (const member of store.listMembers(row)) {
        store.applySteps(member, planStepsTo(member.report.state, move.to), reviewer.id);
      }
      return serialiseForReviewer(row);
    },

    updateFindings(token: Token, id: string, body: unknown): ReviewerReport {
      const reviewer = authenticateReviewer(token);
      const patch = parse(findingsPatchSchema, body);
      const row = requireRow(id);
      const lead = store.getLead(row);
      store.readKnownSpecies(patch.speciesId ?? null);
      const findings = diffFindings(lead.findings, patch);
      if (Object.keys(findings).length === 0) return serialiseForReviewer(row);
      lead.findings = { ...lead.findings, ...findings };
      for (const member of store.listMembers(row)) {
        store.appendEntry(member, { kind: 'findings', findings }, reviewer.id);
      }
      return serialiseForReviewer(row);
    },

    setLead(token: Token, id: string, body: unknown): ReviewerReport {
      const reviewer = authenticateReviewer(token);
      const { leadId } = parse(leadRequestSchema, body);
      const row = requireRow(id);
      if (leadId !== null) {
        linkReport(row, leadId, reviewer.id);
      } else if (row.leadId !== null) {
        row.leadId = null;
        store.appendEntry(row, { kind: 'link', leadRefCode: null }, reviewer.id);
      }
      return serialiseForReviewer(row);
    },

    listNearbyReports(token: Token, id: string): NearbyReports {
      authenticateReviewer(token);
      const row = requireRow(id);
      const group = [...listCompatibleGroups(getEffectiveReport(row).group)];
      const positions = filterRows({ group }).flatMap(({ report }) =>
        listTrackPoints(report).map((point) => ({
          ...point,
          observedAt: new Date(point.observedAt),
          reportId: report.id,
        })),
      );
      const members = new Set([store.getLead(row), ...store.listMembers(row)]);
      const linkedIds = [...members].map(({ report }) => report.id);
      const rankedIds = rankNearbyReports(listSearchCentres(row.report), positions);
      const ids = selectNearbyIds(row.report.id, linkedIds, rankedIds);
      return { items: ids.map(requireRow).map(serialiseForReviewer) };
    },

    exportReports(token: Token, query: unknown): ReviewerReport[] {
      authenticateReviewer(token);
      return filterRows(parse(reportFilterSchema, query))
        .map(serialiseForReviewer)
        .filter(({ findings }) => isOccurrence(findings.outcome));
    },

    getSummary(token: Token, query: unknown): Summary {
      authenticateReviewer(token);
      const rowsByKey: Record<string, SummaryRow> = {};
      for (const row of filterRows(parse(summaryQuerySchema, query))) {
        const { observedAt, group, speciesId, outcome } = getEffectiveReport(row);
        if (row.leadId !== null || !isOccurrence(outcome)) continue;
        const month = hongKongClock(observedAt).date.slice(0, 'YYYY-MM'.length);
        const key = [month, group, speciesId].join();
        rowsByKey[key] ??= { month, group, speciesId, sightings: 0, incidents: 0 };
        const countsAsIncident =
          outcome !== 'sighting_accepted' &&
          store.listMembers(row).some((member) => isIncident(getEffectiveReport(member).status));
        rowsByKey[key][countsAsIncident ? 'incidents' : 'sightings'] += 1;
      }
      return {
        rows: Object.keys(rowsByKey)
          .sort()
          .map((key) => rowsByKey[key]),
      };
    },
  };
}
