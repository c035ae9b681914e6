import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import type { ReportForm } from '../../models/form/report-form';
import type { Spot } from '../../models/position/pin';
import type { StoredReport } from '../../models/report/stored-report';

/** What a report says, whether it is a record or a half-filled draft. */
export interface ReportFacts extends Omit<ReportForm, 'gear' | 'pin' | 'pinEvidence' | 'photos'> {
  refCode: string;
  spot: Spot | null;
  locationEstimated: boolean;
}

const spotOf = ({ lat, lng, accuracyM }: Spot) => ({ lat, lng, accuracyM });

export function factsOfRecord(record: Report | Submission): ReportFacts {
  return { ...record, count: String(record.count), spot: spotOf(record) };
}

export function factsOfForm({ pin, ...form }: ReportForm, refCode: string): ReportFacts {
  const locationEstimated = pin?.estimated ?? false;
  return { ...form, refCode, spot: pin && spotOf(pin), locationEstimated };
}

/** What was submitted, whatever an edit in progress says. */
export function factsOfLocal({ outgoing, server, form, refCode }: StoredReport): ReportFacts {
  const record = outgoing ?? server;
  return record ? { ...factsOfRecord(record), refCode } : factsOfForm(form, refCode);
}
