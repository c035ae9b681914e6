import { z } from 'zod';

/** Android notification channels: a live animal rings on the urgent one, all else on the other. */
export const ALERT_CHANNELS = { urgent: 'live-animal', ordinary: 'reports' } as const;

/** What a push carries for the tap. A test alert and a withdrawal have no report to open. */
export const pushDataSchema = z.object({ reportId: z.uuid().optional() });
export type PushData = z.infer<typeof pushDataSchema>;
