import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { sql } from 'kysely';
import type { Database } from '../db/database';

interface Addressee {
  userId: string;
  channel: string;
}

interface Delivery extends Addressee {
  alertId: string;
}

/** Gives nothing if the alert was overtaken by a later one, cancelled or already sent. */
export async function readDueAlert(db: Database, { alertId, userId, channel }: Delivery) {
  const alert = await db
    .selectFrom('alerts')
    .innerJoin('reports', 'reports.id', 'alerts.reportId')
    .leftJoin('alertDeliveries as earlier', (join) =>
      join
        .onRef('earlier.reportId', '=', 'alerts.reportId')
        .on('earlier.userId', '=', userId)
        .on('earlier.channel', '=', channel),
    )
    .select(['kind', 'summary', 'status', 'state', 'earlier.alertId as lastSent'])
    .where('alerts.id', '=', alertId)
    .executeTakeFirst();
  if (!alert || !isIncident(alert.status) || alert.lastSent === alertId) return undefined;

  // To someone whom the earlier alerts never reached, this is the first news.
  const kind = alert.lastSent ? alert.kind : 'new';
  if (kind === 'reminder' && isAcknowledged(alert.state)) return undefined;
  return { kind, summary: alert.summary };
}

/** False if the incident was withdrawn while the alert was on its way. */
export async function recordDelivery(db: Database, reportId: string, delivery: Delivery) {
  const { numAffectedRows } = await sql`
    insert into alert_deliveries (report_id, user_id, channel, alert_id)
    select report_id, ${delivery.userId}, ${delivery.channel}, ${delivery.alertId}
    from alerts where report_id = ${reportId} for key share
    on conflict (report_id, user_id, channel) do update set alert_id = excluded.alert_id
  `.execute(db);
  return Boolean(numAffectedRows);
}

/** Ends an incident's alerts, and gives everyone who has heard of it. */
export async function closeAlert(trx: Database, reportId: string): Promise<Addressee[]> {
  await sql`select from alerts where report_id = ${reportId} for update`.execute(trx);
  const told = await trx
    .selectFrom('alertDeliveries')
    .select(['userId', 'channel'])
    .where('reportId', '=', reportId)
    .execute();
  await trx.deleteFrom('alerts').where('reportId', '=', reportId).execute();
  return told;
}
