import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import type { State } from '@tidecall/core/reports/vocabulary';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Summary } from './summary';
import type { AlertKind } from './tables';

export interface Addressee {
  userId: string;
  channel: string;
}

interface Standing {
  kind: AlertKind;
  summary: Summary;
  state: State;
  sentAlertId: string | null;
}

/**
 * Notes that an alert is about to go to someone, so that a withdrawal in the meantime follows it.
 * Gives nothing if the alert was overtaken, cancelled or already sent.
 */
export async function beginDelivery(db: Database, alertId: string, { userId, channel }: Addressee) {
  const { rows } = await sql<Standing>`
    with alert as (
      select report_id, kind, summary, state
      from alerts join reports on reports.id = report_id
      where alerts.id = ${alertId} and status <> 'sighting'
      for share of alerts
    ), noted as (
      insert into alert_deliveries (report_id, user_id, channel)
      select report_id, ${userId}, ${channel} from alert
      on conflict do nothing
    )
    select kind, summary, state, sent_alert_id
    from alert left join alert_deliveries as earlier
      on (earlier.report_id, user_id, channel) = (alert.report_id, ${userId}, ${channel})
  `.execute(db);
  if (!rows[0]) return undefined;

  const { summary, state, sentAlertId } = rows[0];
  // To someone whom the earlier alerts never reached, this is the first news.
  const kind = sentAlertId ? rows[0].kind : 'new';
  if (sentAlertId === alertId || (kind === 'reminder' && isAcknowledged(state))) return undefined;

  const key = { reportId: summary.id, userId, channel };
  return {
    kind,
    summary,
    async end(sent: boolean): Promise<void> {
      const update = sent
        ? db
            .updateTable('alertDeliveries')
            .set({ sentAlertId: alertId })
            .where((row) => row.and(key))
        : db
            .deleteFrom('alertDeliveries')
            .where((row) => row.and(key))
            .where('sentAlertId', 'is', null);
      await update.execute();
    },
  };
}

/** Ends an incident's alerts, and gives everyone who has heard of it. */
export async function closeAlert(trx: Database, reportId: string): Promise<Addressee[]> {
  await trx
    .selectFrom('alerts')
    .select('id')
    .where('reportId', '=', reportId)
    .forUpdate()
    .execute();
  const told = await trx
    .selectFrom('alertDeliveries')
    .select(['userId', 'channel'])
    .where('reportId', '=', reportId)
    .execute();
  await trx.deleteFrom('alerts').where('reportId', '=', reportId).execute();
  return told;
}
