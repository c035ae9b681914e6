import { z } from 'zod';
import type { Preferences } from '../../services/database/preferences';

const stepSchema = z.enum(['emergency', 'capture', 'details']);
export type DraftStep = z.infer<typeof stepSchema>;

const LAST_STEP = { key: 'draft-step', schema: z.object({ id: z.string(), step: stepSchema }) };

/** Where the reporter left a draft. Any but the last one worked on opens at the whole form. */
export function recallStep(preferences: Preferences, id: string): DraftStep {
  const last = preferences.get(LAST_STEP);
  return last?.id === id ? last.step : 'details';
}

export async function rememberStep(preferences: Preferences, id: string, screen: unknown) {
  const step = stepSchema.safeParse(screen).data;
  if (step) await preferences.set(LAST_STEP, { id, step });
}
