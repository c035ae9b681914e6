import { randomUUID } from 'node:crypto';
import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import type { FindingsPatch } from '@tidecall/core/reports/entry-schemas';
import { diffFindings, EMPTY_FINDINGS, type Findings } from '@tidecall/core/reports/findings';
import { planLink, planLinkSteps } from '@tidecall/core/reports/link-rules';
import { enqueueAlertCheck } from '../alerts/alert-check';
import { readKnownSpecies } from '../content/known-species';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser } from '../db/locks';
import { createValidationError } from '../http/api-error';
import { applySteps } from './change-state';
import { readStoredReport, requireReport } from './read-report';
import { serialiseForReviewer } from './serialise-report';
import { insertEntries } from './sql/entries';
import { lockLinkedReports, updateReports, type StoredReport } from './sql/reports';

interface Change {
  actorId: string;
  at: Date;
}

type TeamEvent =
  { kind: 'findings'; findings: Partial<Findings> } | { kind: 'link'; leadRefCode: string | null };

function logTeamEvent(trx: Database, ids: string[], event: TeamEvent, { actorId, at }: Change) {
  return insertEntries(
    trx,
    ids.map((reportId) => ({ ...event, id: randomUUID(), reportId, byUserId: actorId, at })),
  );
}

async function buildFindingsColumns(trx: Database, findings: Partial<Findings>) {
  const species = await readKnownSpecies(trx, findings.speciesId);
  return { findings, confirmedGroup: species?.group ?? null };
}

/** Applies `patch` to the findings that the report shares with those linked to it. */
export function updateFindings(
  { db, clock }: ServerContext,
  reviewerId: string,
  reportId: string,
  patch: FindingsPatch,
): Promise<ReviewerReport> {
  return asUser(db, reviewerId, async (trx) => {
    const members = await lockLinkedReports(trx, [reportId]);
    const report = requireReport(members, reportId);
    const changedFindings = diffFindings({ ...EMPTY_FINDINGS, ...report.findings }, patch);
    if (Object.keys(changedFindings).length === 0) return serialiseForReviewer(report);

    const ids = members.map(({ id }) => id);
    const change = { actorId: reviewerId, at: clock() };
    const columns = await buildFindingsColumns(trx, { ...report.findings, ...changedFindings });
    await updateReports(trx, ids, { ...columns, updatedAt: change.at });
    await logTeamEvent(trx, ids, { kind: 'findings', findings: changedFindings }, change);
    return serialiseForReviewer(await readStoredReport(trx, reportId));
  });
}

async function linkReports(
  trx: Database,
  lead: StoredReport,
  newFollowers: StoredReport[],
  change: Change,
) {
  if (newFollowers.length === 0) return;
  const columns = await buildFindingsColumns(trx, lead.findings);
  for (const follower of newFollowers) {
    await updateReports(trx, [follower.id], {
      ...columns,
      leadId: lead.id,
      findingsBeforeLink: follower.findingsBeforeLink ?? follower.findings,
      updatedAt: change.at,
    });
  }
  await updateReports(trx, [lead.id], { updatedAt: change.at });
  for (const member of [lead, ...newFollowers]) {
    await applySteps(trx, member, planLinkSteps(member.state, lead), change);
  }
  const ids = newFollowers.map(({ id }) => id);
  await logTeamEvent(trx, ids, { kind: 'link', leadRefCode: lead.refCode }, change);
  await enqueueAlertCheck(trx, [lead.id, ...ids]);
}

async function unlinkReport(trx: Database, report: StoredReport, change: Change) {
  if (report.leadId === null) return;
  await updateReports(trx, [report.id], {
    ...(await buildFindingsColumns(trx, report.findingsBeforeLink ?? {})),
    leadId: null,
    findingsBeforeLink: null,
    updatedAt: change.at,
  });
  await logTeamEvent(trx, [report.id], { kind: 'link', leadRefCode: null }, change);
  await enqueueAlertCheck(trx, [report.id, report.leadId]);
}

/** Links the report to the report `leadId`, or unlinks it if that is null. */
export function setLead(
  { db, clock }: ServerContext,
  reviewerId: string,
  reportId: string,
  leadId: string | null,
): Promise<ReviewerReport> {
  return asUser(db, reviewerId, async (trx) => {
    const members = await lockLinkedReports(trx, [reportId, leadId ?? reportId], {
      changesLinks: true,
    });
    const report = requireReport(members, reportId);
    const change = { actorId: reviewerId, at: clock() };
    if (leadId === null) {
      await unlinkReport(trx, report, change);
    } else {
      const plan = planLink(report, leadId, members);
      if (!plan.ok) throw createValidationError({ leadId: plan.reason }, { leadId });
      await linkReports(trx, plan.lead, plan.newFollowers, change);
    }

    const changedReport = await readStoredReport(trx, reportId);
    if (report.leadId !== null && report.leadId !== changedReport.leadId) {
      await updateReports(trx, [report.leadId], { updatedAt: change.at });
    }
    return serialiseForReviewer(changedReport);
  });
}
