import type { Summary } from './summary';

export type AlertKind = 'new' | 'changed' | 'reminder';

export interface AlertTables {
  alerts: { reportId: string; id: string; kind: AlertKind; summary: Summary };
  alertDeliveries: { reportId: string; userId: string; channel: string; alertId: string };
  suppressedAlerts: { reportId: string };
}
