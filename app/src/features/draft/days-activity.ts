import { ACTIVITIES, type Activity } from '@tidecall/core/reports/vocabulary';
import { hongKongClock } from '@tidecall/core/time';
import * as v from 'valibot';
import type { Engine } from '../../engine/create-engine';
import type { ReportForm } from '../../models/form/report-form';

const DAYS_ACTIVITY = {
  key: 'days-activity',
  schema: v.object({
    activity: v.picklist(ACTIVITIES),
    day: v.string(),
    userId: v.optional(v.string()),
  }),
};

/** What this person has already said they are doing today. */
export function recallActivity({ preferences, session }: Engine, now: Date): Activity | null {
  const held = preferences.get(DAYS_ACTIVITY);
  if (held?.day !== hongKongClock(now).date) return null;
  return !held.userId || held.userId === session.getState().user?.id ? held.activity : null;
}

/** Call on Submit, when "When seen" is final. A report of an earlier day changes nothing. */
export async function rememberActivity(
  { preferences, session }: Engine,
  { activity, observedAt }: Pick<ReportForm, 'activity' | 'observedAt'>,
  now: Date,
): Promise<void> {
  const day = hongKongClock(now).date;
  if (!activity || hongKongClock(observedAt).date !== day) return;
  await preferences.set(DAYS_ACTIVITY, { activity, day, userId: session.getState().user?.id });
}
