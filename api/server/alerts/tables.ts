import type { Generated, GeneratedAlways } from 'kysely';
import type { AlertKind, Announcement } from './alert-rules';
import type { StoredSummary, Summary } from './summary';

/** One channel of one reviewer. */
export type Recipient = { userId: string; channel: string };

export interface AlertTables {
  alertChecks: { id: GeneratedAlways<string>; reportId: string; queuedAt: Generated<Date> };
  alerts: {
    reportId: string;
    id: string;
    kind: Announcement['kind'];
    summary: StoredSummary;
    updateCount: number;
    undeliveredSince: Date | null;
  };
  alertDeliveries: Recipient & { reportId: string; updateCount: number };
  pendingAlerts: Recipient & {
    id: GeneratedAlways<string>;
    reportId: string;
    kind: AlertKind;
    withdrawnSummary: Summary | null;
    queuedAt: Generated<Date>;
  };
  reporterNotifications: { reportId: string; messageAt: Date };
}
