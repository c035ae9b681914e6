import type {
  Entry,
  Report,
  ReportEdit,
  StateChange,
  UpdateEntry,
} from '@tidecall/core/reports/answer-schemas';
import { listUpdates } from '@tidecall/core/reports/current-report';
import { pickReportFields, type ReportFields } from '@tidecall/core/reports/report-fields';
import type { StoredLevel } from '@tidecall/core/reports/vocabulary';

/** An update, sent or not, with any copies of its photos that are on this phone. */
export interface LocalUpdate {
  update: Omit<UpdateEntry, 'kind' | 'at' | 'byName' | 'photos'>;
  photos: { id: string; stored: StoredLevel; local?: { fileName: string } | null }[];
}

export interface UpdateItem extends LocalUpdate {
  kind: 'update';
  id: string;
  /** When the reporter made the update, which may be long before the server stored it. */
  at: string;
  /** Null while the update is unsent. */
  receivedAt: string | null;
  /** The report's fields once this update is applied. Null before the server has the report. */
  fields: ReportFields | null;
}

export type TimelineItem =
  | { kind: 'received'; id: string; at: string }
  | ({ kind: 'state' } & StateChange)
  | ({ kind: 'edit'; id: string } & ReportEdit)
  | Exclude<Entry, UpdateEntry>
  | UpdateItem;

export const compareByTime = (first: TimelineItem, second: TimelineItem) =>
  Date.parse(first.at) - Date.parse(second.at);

function listUpdateItems(report: Report | null, localUpdates: LocalUpdate[]): UpdateItem[] {
  const entries = report ? listUpdates(report) : [];
  const sent = entries.map((entry) => ({
    update: entry,
    photos: localUpdates.find(({ update }) => update.id === entry.id)?.photos ?? entry.photos,
    receivedAt: entry.at,
  }));
  const unsent = localUpdates
    .filter(({ update }) => !entries.some(({ id }) => id === update.id))
    .map(({ update, photos }) => ({ update, photos, receivedAt: null }));

  let fields = report && pickReportFields(report);
  let previousMs = 0;
  return [...sent, ...unsent].map(({ update, photos, receivedAt }) => {
    // A wrong phone clock can neither reorder updates nor date one after its arrival.
    const latestMs = receivedAt ? Date.parse(receivedAt) : Infinity;
    previousMs = Math.max(previousMs, Math.min(Date.parse(update.observedAt), latestMs));
    fields = fields && { ...fields, ...update.correctedFields };
    const at = new Date(previousMs).toISOString();
    return { kind: 'update', id: update.id, at, receivedAt, update, photos, fields };
  });
}

/** Merges a report's states, edits and entries, oldest first. Skipped steps are omitted. */
export function buildTimeline(
  report: Report | null,
  localUpdates: LocalUpdate[] = [],
): TimelineItem[] {
  const updates = listUpdateItems(report, localUpdates);
  if (!report) return updates;
  const items: TimelineItem[] = [
    { kind: 'received', id: 'received', at: report.receivedAt },
    ...report.edits.map((edit) => ({ ...edit, kind: 'edit' as const, id: `${edit.revision}` })),
    ...report.entries.filter((entry) => entry.kind !== 'update'),
    ...report.history
      .filter(({ skipped }) => !skipped)
      .map((change) => ({ ...change, kind: 'state' as const })),
    ...updates,
  ];
  return items.sort(compareByTime);
}
