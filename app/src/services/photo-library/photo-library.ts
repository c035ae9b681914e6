import type { Coordinates } from '@tidecall/core/position/coordinates';

/** Flat EXIF tags. iOS and Android differ in which they give, and in what form. */
export type Exif = Record<string, unknown>;

export interface PickedPhoto {
  /** A temporary copy, in any format that the phone can show. */
  uri: string;
  exif: Exif;
  /** The same for every pick of one photo, unlike `uri`. Absent if the file can't be read. */
  contentHash?: string;
  /** Set when the phone may be holding GPS back from the copy. It prompts for access to the library. */
  readWithheldGps?: () => Promise<Coordinates | null>;
}

export interface PhotoLibrary {
  /** Opens the system's picker, which needs no permission. Gives nothing when cancelled. */
  pick(limit: number): Promise<PickedPhoto[]>;
  /** Gives, once, what was picked after Android ended the app behind the picker. */
  recoverPicked(): Promise<PickedPhoto[]>;
}
