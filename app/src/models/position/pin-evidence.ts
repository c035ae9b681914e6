import type { Fix, Spot } from './pin';

export interface PhotoEvidence {
  fileName: string;
  origin: 'camera' | 'library';
  /** From a picked photo's metadata, or the phone's fix at the shutter. */
  gps: Spot | null;
  /** Whether its GPS may set the pin unasked. */
  setsPin: boolean;
  /** A picked photo that doesn't say when it was taken. Its time follows "when seen". */
  isUndated?: boolean;
  /** Its metadata marks `gps` as void, or as measured long before the shutter. */
  isGpsUnreliable?: boolean;
  /** The reporter answered that the animal was not at `gps`. */
  isGpsRejected?: boolean;
  /** A hash of the picked file, which identifies a second pick of it. */
  contentHash?: string;
}

/**
 * All that a draft knows about where and when the animal was seen. The pin is derived from it.
 * It is stored as JSON, so a new field must be optional.
 */
export interface PinEvidence {
  /** In milliseconds since 1970. */
  begunAt: number;
  /** The first fix, sharpened. */
  fix: Fix | null;
  /** A sharper fix that came too late, or from too far away, to be taken on trust. */
  rivalFix: Fix | null;
  photos: PhotoEvidence[];
  /** Keys of the candidates that the reporter turned down, or overruled with a pin. */
  declined: string[];
  /** "When seen" as it stood when the reporter confirmed the pin, in milliseconds since 1970. */
  pinConfirmedFor?: number;
  /** The reporter set or submitted "When seen", so no photo moves it. */
  isTimeConfirmed?: boolean;
}

export function newPinEvidence(begunAt: Date): PinEvidence {
  return { begunAt: begunAt.getTime(), fix: null, rivalFix: null, photos: [], declined: [] };
}
