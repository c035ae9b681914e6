import type { Report } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections } from '@tidecall/core/reports/current-report';
import { pickReportFields, type ReportFields } from '@tidecall/core/reports/report-fields';
import type { ReportForm } from '../../models/form/report-form';
import type { Spot } from '../../models/position/pin';
import { getCurrentRecord } from '../../models/report/current-record';
import type { StoredReport } from '../../models/report/stored-report';
import { createTimeCorrector } from '../../models/report/time-correction';
import { findLocalUpdatedPosition } from '../../models/report/updated-position';
import { getCasePosition, type AnimalCase } from '../../models/review/animal-case';

type DraftFields = Pick<ReportForm, 'group' | 'setting' | 'activity' | 'count'>;

/** What a report says, whether it is a record or a half-filled draft. */
export interface ReportFacts
  extends DraftFields, Omit<ReportFields, keyof DraftFields | keyof Spot> {
  refCode: string;
  spot: Spot | null;
}

const pickSpot = ({ lat, lng, accuracyM }: Spot) => ({ lat, lng, accuracyM });

export function getFieldFacts(fields: ReportFields, refCode: string): ReportFacts {
  const count = String(fields.count);
  return { ...pickReportFields(fields), refCode, count, spot: pickSpot(fields) };
}

/** What the reporter sent, with their corrections applied. */
export function getRecordFacts(record: Report): ReportFacts {
  return getFieldFacts(applyCorrections(record), record.refCode);
}

/** Applies corrections, then findings, and gives the case's latest position with its time. */
export function getCaseFacts(animalCase: AnimalCase): ReportFacts {
  const report = applyCorrections(animalCase.report);
  const position = getCasePosition(animalCase);
  const fields = {
    ...report,
    ...position,
    timeEstimated: report.timeEstimated && position.observedAt === report.observedAt,
    speciesId: report.findings.speciesId ?? report.speciesId,
    count: report.findings.count ?? report.count,
  };
  return getFieldFacts(fields, report.refCode);
}

function getFormFacts({ pin, ...form }: ReportForm, refCode: string): ReportFacts {
  const locationEstimated = pin?.estimated ?? false;
  return { ...form, refCode, spot: pin && pickSpot(pin), locationEstimated };
}

/** What was submitted, with its true time and latest position, whatever an edit in progress says. */
export function getLocalFacts(report: StoredReport): ReportFacts {
  const { form, refCode } = report;
  const record = getCurrentRecord(report);
  const { correctTime } = createTimeCorrector(report, null);
  const observedAt = correctTime((record ?? form).observedAt).time;
  if (!record) return getFormFacts({ ...form, observedAt }, refCode);
  return getFieldFacts({ ...record, ...findLocalUpdatedPosition(report), observedAt }, refCode);
}
