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
}

/** All that a draft knows about where the animal was. The pin is worked out from it. */
export interface PinEvidence {
  /** In milliseconds since 1970. */
  begunAt: number;
  /** The first fix, sharpened. */
  fix: Fix | null;
  /** A sharper fix that came too late, or from too far away, to be taken on trust. */
  rivalFix: Fix | null;
  photos: PhotoEvidence[];
  /** Keys of the proposals that the reporter turned down, or overruled with a pin. */
  declined: string[];
}

export function newPinEvidence(begunAt: Date): PinEvidence {
  return { begunAt: begunAt.getTime(), fix: null, rivalFix: null, photos: [], declined: [] };
}
