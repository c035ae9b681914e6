import isEqual from 'fast-deep-equal';
import { reportFilterSchema, type ReportFilter } from '@tidecall/core/reports/request-schemas';
import { STATES, STATUSES } from '@tidecall/core/reports/vocabulary';
import { z } from 'zod';
import { UNANSWERED } from '../../queries/review';
import { parseDay, type DayReading } from './parse-day';

const typedDay = z.string().transform((text, context) => {
  if (text.trim() === '') return '';
  const reading = parseDay(text);
  if (reading.ok) return reading.day;
  context.addIssue(reading.problem);
  return z.NEVER;
});

/** An empty list or day leaves nothing out. Days are Hong Kong's, and come out as `YYYY-MM-DD`. */
export const reviewFilterSchema = z
  .object({
    state: z.array(z.enum(STATES)),
    status: z.array(z.enum(STATUSES)),
    from: typedDay,
    to: typedDay,
  })
  .refine(({ from, to }) => to === '' || from <= to, { path: ['to'], error: 'before_start' });
export type ReviewFilter = z.output<typeof reviewFilterSchema>;
export type DayProblem = Extract<DayReading, { ok: false }>['problem'] | 'before_start';

const all: ReviewFilter = { state: [], status: [], from: '', to: '' };

export const PRESET_NAMES = ['unanswered', 'underWay', 'all'] as const;
export const PRESETS: Record<(typeof PRESET_NAMES)[number], ReviewFilter> = {
  unanswered: { ...all, ...UNANSWERED },
  underWay: { ...all, state: ['acknowledged', 'responded'] },
  all,
};

export function presetOf(filter: ReviewFilter) {
  return PRESET_NAMES.find((name) => isEqual(filter, PRESETS[name]));
}

export function toReportFilter({ state, status, from, to }: ReviewFilter): ReportFilter {
  const days = reportFilterSchema.parse({ from: from || undefined, to: to || undefined });
  return { ...days, state, status };
}
