import { ACTIVITIES, type Activity } from '@tidecall/core/reports/vocabulary';
import { hongKongClock } from '@tidecall/core/time';
import { z } from 'zod';
import type { Engine } from '../../engine/create-engine';

const DAYS_ACTIVITY = {
  key: 'days-activity',
  schema: z.object({
    activity: z.enum(ACTIVITIES),
    day: z.string(),
    userId: z.string().optional(),
  }),
};

/** What this person has already said they are doing today. */
export function recallActivity({ preferences, session }: Engine, now: Date): Activity | null {
  const held = preferences.get(DAYS_ACTIVITY);
  if (held?.day !== hongKongClock(now).date) return null;
  return !held.userId || held.userId === session.getState().user?.id ? held.activity : null;
}

export function rememberActivity(
  { preferences, session }: Engine,
  activity: Activity,
  observedAt: string,
): Promise<void> {
  const day = hongKongClock(observedAt).date;
  return preferences.set(DAYS_ACTIVITY, { activity, day, userId: session.getState().user?.id });
}
