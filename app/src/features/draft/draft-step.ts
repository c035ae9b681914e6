import { tryParse } from '@tidecall/core/base-schemas';
import * as v from 'valibot';
import type { Preferences } from '../../services/database/preferences';

const stepSchema = v.picklist(['emergency', 'capture', 'details']);
export type DraftStep = v.InferOutput<typeof stepSchema>;

const LAST_STEP = { key: 'draft-step', schema: v.object({ id: v.string(), step: stepSchema }) };

/** Where the reporter left a draft. Any but the last one worked on opens at the whole form. */
export function recallStep(preferences: Preferences, id: string): DraftStep {
  const last = preferences.get(LAST_STEP);
  return last?.id === id ? last.step : 'details';
}

export async function rememberStep(preferences: Preferences, id: string, screen: unknown) {
  const step = tryParse(stepSchema, screen);
  if (step) await preferences.set(LAST_STEP, { id, step });
}
