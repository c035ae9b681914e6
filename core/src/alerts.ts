import { z } from 'zod';

/** Android notification channels: a live animal rings on the urgent one, all else on the other. */
export const ALERT_CHANNELS = { urgent: 'live-animal', ordinary: 'reports' } as const;

/**
 * What a push carries for the tap: at most one key, and only strings, as FCM requires. A test alert
 * and a withdrawal carry none.
 */
export const pushDataSchema = z.object({
  /** To a reviewer: open this report in Review. */
  reportId: z.uuid().optional(),
  /** To a reviewer, for several alerts sent as one: open the Review tab. */
  tab: z.literal('review').optional(),
  /** To a reporter, for a reviewer's message or state note: open this report of theirs. */
  ownReportId: z.uuid().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;
