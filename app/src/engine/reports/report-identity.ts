import { makeRefCode } from '@tidecall/core/reports/ref-code';
import type { ReportIdentity } from '../../models/report/stored-report';
import type { Random } from '../../services/random/random';

export function createReportIdentity(random: Random): ReportIdentity {
  return { id: random.uuid(), refCode: makeRefCode(random.bytes) };
}
