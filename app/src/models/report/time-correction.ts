import { listAllPhotos } from '@tidecall/core/reports/current-report';
import { MAX_REPORT_AGE_MS } from '@tidecall/core/reports/limits';
import { checkObservedAt } from '@tidecall/core/reports/observed-at';
import type { ReportFields } from '@tidecall/core/reports/report-fields';
import type { ListedPhoto } from '@tidecall/core/reports/request-schemas';
import { MINUTE_MS } from '@tidecall/core/time';
import { getSubmittedRecord } from './current-record';
import type { ClockReading, ReportRecord, StoredReport } from './stored-report';

// Forms and queued requests hold device times. They are converted when a request is built.

/** A smaller difference is latency or the `Date` header's resolution, not a wrong clock. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** How far the device clock and the uptime drift apart with no sleep and no clock change. */
const MAX_DRIFT_MS = 200;

/** The phone's clocks and the server's at a response in this launch, in milliseconds. */
export interface ClockSample extends Pick<ClockReading, 'deviceTime' | 'launchId' | 'uptime'> {
  serverTime: number;
}

interface TimeEstimate {
  time: number;
  /** The clock was changed at an unknown moment, so `time` may be wrong. */
  isUncertain: boolean;
}

const isNear = (time: number, other: number) => Math.abs(time - other) <= CLOCK_TOLERANCE_MS;

function isSampledAfter(reading: ClockReading, sample: ClockSample | null): sample is ClockSample {
  return (
    sample !== null && (sample.launchId !== reading.launchId || sample.uptime >= reading.uptime)
  );
}

/** Whether the device clock had kept pace with the uptime since the response before `reading`. */
function hasCurrentOffset(reading: ClockReading): boolean {
  const { deviceTime, earliestTime, isOffsetFromSameLaunch, offsetMs } = reading;
  // Uptime omits the interval between launches, so a match across one is a coincidence.
  if (!isOffsetFromSameLaunch || earliestTime === null) return false;
  return Math.abs(deviceTime + offsetMs - earliestTime) <= MAX_DRIFT_MS;
}

/**
 * The true time of `reading`. The candidates are the offsets measured before and after it, which
 * differ if the clock was changed in between. Uptime then gives bounds that exclude one or both.
 */
export function estimateTrueTime(reading: ClockReading, sample: ClockSample | null): TimeEstimate {
  const byEarlierOffset = reading.deviceTime + reading.offsetMs;
  const wasSteadyBefore = hasCurrentOffset(reading);
  const earliest = reading.earliestTime ?? -Infinity;
  if (!isSampledAfter(reading, sample)) {
    const time = wasSteadyBefore ? byEarlierOffset : Math.max(byEarlierOffset, earliest);
    return { time, isUncertain: false };
  }

  const isSameLaunch = sample.launchId === reading.launchId;
  const awakeMs = isSameLaunch ? sample.uptime - reading.uptime : sample.uptime;
  const latest = sample.serverTime - awakeMs;
  const byLaterOffset = reading.deviceTime + sample.serverTime - sample.deviceTime;
  const wasSteadyAfter = Math.abs(byLaterOffset - latest) <= MAX_DRIFT_MS;
  // A clock that is set back by the duration of a sleep appears steady, on either side of `reading`.
  const hasConflict = wasSteadyBefore && wasSteadyAfter && !isNear(byEarlierOffset, byLaterOffset);
  if (hasConflict) return { time: byLaterOffset, isUncertain: true };
  if (wasSteadyBefore) return { time: byEarlierOffset, isUncertain: false };
  if (wasSteadyAfter) return { time: byLaterOffset, isUncertain: false };

  // No launch lasts MAX_REPORT_AGE_MS, so such a gap within one is a clock change.
  const lowerBound = isSameLaunch ? Math.max(earliest, latest - MAX_REPORT_AGE_MS) : earliest;
  const matchesUptime = isNear(byLaterOffset, earliest) || isNear(byLaterOffset, latest);
  // A clock that is now right was probably set by the network, when the signal returned.
  const wasSetMeanwhile = !matchesUptime && isNear(sample.deviceTime, sample.serverTime);
  const candidates = wasSetMeanwhile
    ? [byEarlierOffset, byLaterOffset]
    : [byLaterOffset, byEarlierOffset];
  const [best, alternative] = candidates.filter(
    (time) => time >= lowerBound - CLOCK_TOLERANCE_MS && time <= latest + CLOCK_TOLERANCE_MS,
  );
  if (best !== undefined) return { time: best, isUncertain: !isNear(best, alternative ?? best) };
  return { time: latest, isUncertain: !isNear(latest, earliest) };
}

/** Whether a response is needed before the times of `report` can be converted reliably. */
export function needsClockSample({ clockReadings }: StoredReport, sample: ClockSample | null) {
  return Object.values(clockReadings).some(
    (reading) => !hasCurrentOffset(reading) && !isSampledAfter(reading, sample),
  );
}

/** Whether `rebuilt`, the same request under a newer clock sample, has a different `observedAt`. */
export function hasTimeChanged(sent: { observedAt: string }, rebuilt: typeof sent | null): boolean {
  return rebuilt !== null && !isNear(Date.parse(sent.observedAt), Date.parse(rebuilt.observedAt));
}

/**
 * Whether `time` was valid when it was entered, and only a change of the device clock could have
 * made it invalid by `current`.
 */
export function wasValidWhenEntered(report: StoredReport, time: string, current: ClockReading) {
  const reading = report.clockReadings[time];
  if (!reading || !checkObservedAt(time, new Date(reading.deviceTime)).ok) return false;
  if (reading.launchId === current.launchId || current.deviceTime < reading.deviceTime) return true;
  const corrected = createTimeCorrector(report, null).correctTime(time);
  return checkObservedAt(corrected.time, new Date(current.deviceTime)).ok;
}

/** Converts the device times of `report`. A time with no clock reading is already true. */
export function createTimeCorrector({ clockReadings }: StoredReport, sample: ClockSample | null) {
  function correctTime(time: string, wasEstimated = false) {
    const reading = clockReadings[time];
    if (!reading) return { time, timeEstimated: wasEstimated };
    const estimate = estimateTrueTime(reading, sample);
    const timeEstimated = wasEstimated || estimate.isUncertain;
    if (isNear(estimate.time, reading.deviceTime)) return { time, timeEstimated };
    const trueTime = Date.parse(time) + estimate.time - reading.deviceTime;
    return { time: new Date(trueTime).toISOString(), timeEstimated };
  }

  function correctFields<Fields extends Partial<ReportFields>>(fields: Fields): Fields {
    if (!fields.observedAt) return fields;
    const { time, timeEstimated } = correctTime(fields.observedAt, fields.timeEstimated);
    return { ...fields, observedAt: time, timeEstimated };
  }

  function correctPhoto<Photo extends ListedPhoto>(photo: Photo): Photo {
    const { time, timeEstimated } = correctTime(photo.takenAt, photo.timeEstimated);
    return { ...photo, takenAt: time, timeEstimated };
  }

  function correctRecord(record: ReportRecord): ReportRecord {
    return { ...correctFields(record), photos: record.photos.map(correctPhoto) };
  }

  return { correctTime, correctFields, correctPhoto, correctRecord };
}

function listTimes(report: StoredReport): string[] {
  const { baseForm, form, localPhotos, pending, pendingUpdates, updateDraft } = report;
  const updates = pendingUpdates.map(({ request }) => request);
  const photos = [...form.photos, ...localPhotos, ...(updateDraft?.photos ?? [])];
  return [
    pending?.submittedAt,
    ...[form, baseForm, getSubmittedRecord(report), ...updates].map((each) => each?.observedAt),
    ...updates.map(({ correctedFields }) => correctedFields?.observedAt),
    ...photos.map(({ takenAt }) => takenAt),
  ].filter((time) => time !== undefined);
}

/** Stores `reading` for each time that the reporter's change from `before` to `after` introduced. */
export function addClockReadings(
  before: StoredReport | undefined,
  after: StoredReport,
  reading: ClockReading,
): StoredReport {
  const earlierTimes = before ? listTimes(before) : [];
  const clockReadings: StoredReport['clockReadings'] = {};
  for (const time of listTimes(after)) {
    // A time ahead of the device clock came from another clock, such as a camera's.
    const isDeviceTime = Date.parse(time) <= reading.deviceTime + CLOCK_TOLERANCE_MS;
    const isNew = isDeviceTime && !earlierTimes.includes(time);
    const timeReading = isNew ? reading : after.clockReadings[time];
    if (timeReading) clockReadings[time] = timeReading;
  }
  return { ...after, clockReadings };
}

/** Drops the readings of the times that the server has confirmed. Call it with no `pending`. */
export function pruneClockReadings(report: StoredReport): StoredReport {
  const { clockReadings, pendingUpdates, server } = report;
  if (!server || pendingUpdates.length > 0) return report;
  const confirmedTimes = [
    getSubmittedRecord(report)?.observedAt,
    ...listAllPhotos(server).map(({ takenAt }) => takenAt),
  ];
  const times = listTimes(report).filter((time) => !confirmedTimes.includes(time));
  const entries = Object.entries(clockReadings).filter(([time]) => times.includes(time));
  return { ...report, clockReadings: Object.fromEntries(entries) };
}
