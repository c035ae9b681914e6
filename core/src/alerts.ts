import * as v from 'valibot';
import { uuidString } from './base-schemas';

/** Android notification channels: a live animal rings on the urgent one, all else on the other. */
export const ALERT_CHANNELS = { urgent: 'live-animal', ordinary: 'reports' } as const;

/**
 * What a push carries for the tap: at most one key, and only strings, as FCM requires. A test alert
 * and a withdrawal carry none.
 */
export const pushDataSchema = v.object({
  /** To a reviewer: open this report in Review. */
  reportId: v.optional(uuidString),
  /** To a reviewer, for several alerts sent as one: open the Review tab. */
  tab: v.optional(v.literal('review')),
  /** To a reporter, for a reviewer's message or state note: open this report of theirs. */
  ownReportId: v.optional(uuidString),
});
export type PushData = v.InferOutput<typeof pushDataSchema>;
