import { z } from 'zod';
import { ACTIVITIES, ANIMAL_GROUPS, SETTINGS, STATES, STATUSES, STORED_LEVELS } from './vocabulary';

const reportPhotoSchema = z.object({
  id: z.uuid(),
  reportId: z.uuid(),
  storageKey: z.string().nullable(),
  stored: z.enum(STORED_LEVELS),
  takenAt: z.iso.datetime(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locationEstimated: z.boolean(),
  width: z.int(),
  height: z.int(),
});
export type ReportPhoto = z.infer<typeof reportPhotoSchema>;

const stateChangeSchema = z.object({
  id: z.uuid(),
  reportId: z.uuid(),
  from: z.enum(STATES),
  to: z.enum(STATES),
  byUserId: z.string().nullable().describe('Null once that account is unlinked'),
  byName: z.string().nullable().describe('Given to reviewers only'),
  note: z.string().nullable(),
  at: z.iso.datetime(),
});
export type StateChange = z.infer<typeof stateChangeSchema>;

export const reportSchema = z.object({
  id: z.uuid(),
  refCode: z.string(),
  userId: z.string().nullable().describe('Null on an anonymised record'),
  revision: z.int(),
  status: z.enum(STATUSES),
  group: z.enum(ANIMAL_GROUPS),
  speciesId: z.string().nullable(),
  count: z.int(),
  setting: z.enum(SETTINGS),
  activity: z.enum(ACTIVITIES),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  locationEstimated: z.boolean(),
  observedAt: z.iso.datetime(),
  notes: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  state: z.enum(STATES),
  receivedAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  photos: z.array(reportPhotoSchema),
  history: z.array(stateChangeSchema).describe('Oldest first'),
});
export type Report = z.infer<typeof reportSchema>;

export const reportPageSchema = z.object({
  items: z.array(reportSchema),
  nextCursor: z.string().nullable(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;

export const storedPhotoSchema = z.object({ storageKey: z.string() });
