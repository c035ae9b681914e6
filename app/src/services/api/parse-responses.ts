import { profileSchema, signInSchema } from '@tidecall/core/accounts/schemas';
import { tryParse } from '@tidecall/core/base-schemas';
import { contentChangesSchema, type ContentChanges } from '@tidecall/core/content/schemas';
import {
  reportSchema,
  reviewerReportSchema,
  summarySchema,
  type Report,
  type ReviewerReport,
} from '@tidecall/core/reports/answer-schemas';
import {
  REPORT_FIELD_NAMES,
  type ReportFieldName,
  type ReportFields,
} from '@tidecall/core/reports/report-fields';
import { STATES } from '@tidecall/core/reports/vocabulary';
import * as v from 'valibot';
import { ApiError } from './api-error';
import { parseLeniently, type EnumFallbacks } from './parse-leniently';
import type { HttpResponse } from './response-error';

type Received<View> = View & {
  /** Set if a value from a newer server was replaced or left out. */
  isPartial?: true;
  /** What the server sent for each replaced report field, so that an edit can send it back. */
  unknownValues?: Partial<Record<ReportFieldName, string>>;
};
export type ReceivedReport = Received<Report>;
export type ReceivedReviewerReport = Received<ReviewerReport>;

export interface ReportList<View> {
  items: Received<View>[];
  /** Reports that exist, but that only a newer app can show. */
  unreadable: { id: string; refCode: string }[];
}
export type ReceivedPage<View> = ReportList<View> & { nextCursor: string | null };

export type ReceivedContentChanges = ContentChanges & { unreadableIds: string[] };

// No fallback for `status` or `setting` would be true, so a report with a new one is unreadable.
const REPORT_FALLBACKS: EnumFallbacks = {
  group: 'unknown',
  activity: 'other',
  gear: null,
  speciesHint: null,
  outcome: null,
  condition: 'unknown',
  humanInteraction: 'other',
  lastKnownState: null,
  stored: 'full',
};
const CONTENT_FALLBACKS: EnumFallbacks = { presence: undefined };

const reportIdentitySchema = v.object({ id: v.string(), refCode: v.string() });
const historySchema = v.object({ history: v.array(v.object({ to: v.string() })) });
const listSchema = v.object({ items: v.array(v.unknown()) });
const cursorSchema = v.object({ nextCursor: v.nullable(v.string()) });
const recordIdsSchema = v.fallback(v.array(v.object({ id: v.string() })), []);

const lenientProfileSchema = v.object({
  ...profileSchema.entries,
  language: v.fallback(profileSchema.entries.language, 'en'),
  role: v.fallback(profileSchema.entries.role, 'reporter'),
});

export function createBodyParser<Body>(
  schema: v.GenericSchema<unknown, Body>,
  fallbacks?: EnumFallbacks,
) {
  return ({ data }: HttpResponse): Body =>
    parseLeniently(schema, data, fallbacks)?.value ?? v.parse(schema, data);
}

export const parseProfile = createBodyParser(lenientProfileSchema);
export const parseSignIn = createBodyParser(
  v.object({ ...signInSchema.entries, user: lenientProfileSchema }),
);
export const parseTokens = createBodyParser(v.omit(signInSchema, ['user']));
export const parseSummary = createBodyParser(summarySchema, REPORT_FALLBACKS);

/** The furthest known state that the report's history reached. */
function findLastKnownState(json: unknown) {
  const history = tryParse(historySchema, json)?.history ?? [];
  return STATES.filter((state) => history.some(({ to }) => to === state)).at(-1) ?? 'queued';
}

function findUnknownValues(json: unknown, report: ReportFields) {
  const sent = v.parse(v.record(v.string(), v.unknown()), json);
  const names = REPORT_FIELD_NAMES.filter((name) => name in sent && sent[name] !== report[name]);
  return Object.fromEntries(names.map((name) => [name, String(sent[name])]));
}

function createReportParsers<View extends ReportFields>(schema: v.GenericSchema<unknown, View>) {
  function parseItem(json: unknown): Received<View> | null {
    const fallbacks = { ...REPORT_FALLBACKS, state: findLastKnownState(json) };
    const parsed = parseLeniently(schema, json, fallbacks);
    if (!parsed?.isPartial) return parsed?.value ?? null;
    const unknownValues = findUnknownValues(json, parsed.value);
    return { ...parsed.value, isPartial: true, unknownValues };
  }

  function parseReport({ data }: HttpResponse): Received<View> {
    const report = parseItem(data);
    if (report) return report;
    v.parse(reportIdentitySchema, data);
    throw new ApiError('app_outdated', { mayHaveArrived: true });
  }

  function parseList({ data }: HttpResponse): ReportList<View> {
    const list: ReportList<View> = { items: [], unreadable: [] };
    for (const json of v.parse(listSchema, data).items) {
      const report = parseItem(json);
      if (report) list.items.push(report);
      else list.unreadable.push(v.parse(reportIdentitySchema, json));
    }
    return list;
  }

  function parsePage(response: HttpResponse): ReceivedPage<View> {
    return { ...parseList(response), ...v.parse(cursorSchema, response.data) };
  }

  return { parseReport, parseList, parsePage };
}

export const reporterView = createReportParsers(reportSchema);
export const reviewerView = createReportParsers(reviewerReportSchema);

function listRecordIds(content: unknown): string[] {
  return Object.values(content ?? {}).flatMap((records) =>
    v.parse(recordIdsSchema, records).map(({ id }) => id),
  );
}

export function parseContentChanges(response: HttpResponse): ReceivedContentChanges {
  const changes = createBodyParser(contentChangesSchema, CONTENT_FALLBACKS)(response);
  const readableIds = new Set(listRecordIds(changes));
  const unreadableIds = listRecordIds(response.data).filter((id) => !readableIds.has(id));
  const species = changes.species.map((record) => ({
    ...record,
    lookAlikeIds: record.lookAlikeIds.filter((id) => !unreadableIds.includes(id)),
  }));
  return { ...changes, species, unreadableIds };
}
