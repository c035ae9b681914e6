import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import type { Clock } from '../../services/clock/clock';

/** How long a chunk occupies the link, and so how long a record can wait behind it on HTTP/2. */
const TARGET_CHUNK_MS = 4 * SECOND_MS;
const OVERDUE_CHUNK_MS = 3 * TARGET_CHUNK_MS;
/** `TARGET_CHUNK_MS` at 64 kbit/s. */
const INITIAL_CHUNK_BYTES = 32_000;
export const MIN_CHUNK_BYTES = 8000;
/** nginx's default limit on a request body. */
const MAX_CHUNK_BYTES = 1024 * 1024;
/** The last chunk may be this much larger than the target, which saves a round trip. */
const LAST_CHUNK_FACTOR = 1.25;
/** Bounds the effect of jitter on a transfer that took little more than one round trip. */
const MIN_TRANSFER_FRACTION = 0.25;
const MEASUREMENT_LIFE_MS = MINUTE_MS;

export interface ChunkSizer {
  getChunkLength(remainingBytes: number): number;
  /** Records the duration of a request that had no body. */
  recordRoundTrip(elapsedMs: number): void;
  recordTransfer(byteCount: number, elapsedMs: number): void;
  /** A chunk that fails long after it should have arrived shows that the link has slowed. */
  recordFailure(elapsedMs: number): void;
  /** Keeps later chunks below `rejectedBytes`, which a proxy refused as too large. */
  recordRejection(rejectedBytes: number): void;
}

export function createChunkSizer(clock: Pick<Clock, 'now'>): ChunkSizer {
  let targetBytes = INITIAL_CHUNK_BYTES;
  let limitBytes = MAX_CHUNK_BYTES;
  let roundTripMs: number | null = null;
  let lastTransfer: { byteCount: number; elapsedMs: number } | null = null;
  let measuredAt = -Infinity;

  function expireMeasurements() {
    if (Math.abs(clock.now() - measuredAt) <= MEASUREMENT_LIFE_MS) return;
    targetBytes = INITIAL_CHUNK_BYTES;
    roundTripMs = null;
    lastTransfer = null;
  }

  function updateTarget() {
    measuredAt = clock.now();
    if (!lastTransfer) return;
    const { byteCount, elapsedMs } = lastTransfer;
    const transferMs = Math.max(
      elapsedMs - (roundTripMs ?? 0),
      elapsedMs * MIN_TRANSFER_FRACTION,
      1,
    );
    targetBytes = Math.max(MIN_CHUNK_BYTES, Math.round((byteCount / transferMs) * TARGET_CHUNK_MS));
  }

  return {
    getChunkLength(remainingBytes) {
      expireMeasurements();
      const isLast = remainingBytes <= targetBytes * LAST_CHUNK_FACTOR;
      return Math.min(isLast ? remainingBytes : targetBytes, limitBytes);
    },
    recordRoundTrip(elapsedMs) {
      expireMeasurements();
      // The shortest, because a request on a new connection includes the handshakes.
      roundTripMs = Math.min(roundTripMs ?? Infinity, Math.max(0, elapsedMs));
      updateTarget();
    },
    recordTransfer(byteCount, elapsedMs) {
      // The duration of a few bytes is all latency.
      if (byteCount < MIN_CHUNK_BYTES) return;
      expireMeasurements();
      lastTransfer = { byteCount, elapsedMs };
      updateTarget();
    },
    recordFailure(elapsedMs) {
      if (elapsedMs < OVERDUE_CHUNK_MS) return;
      lastTransfer = null;
      targetBytes = MIN_CHUNK_BYTES;
      measuredAt = clock.now();
    },
    recordRejection(rejectedBytes) {
      limitBytes = Math.max(MIN_CHUNK_BYTES, Math.floor(rejectedBytes / 2));
    },
  };
}
