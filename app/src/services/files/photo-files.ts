/** What FormData takes as a file: React Native streams a uri from disk, others take a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** JPEG files that last until they are removed, each under a name with no folder in it. */
export interface PhotoFiles {
  /** Moves a file out of the cache, which the system may empty. Throws when the disk is full. */
  keep(temporaryUri: string, name: string): Promise<void>;
  /** For showing the photo now, never for storing. Null when the file is missing. */
  uriOf(name: string): Promise<string | null>;
  uploadPart(name: string): Promise<UploadPart | null>;
  /** In bytes. Null when the file is missing. */
  getSize(name: string): Promise<number | null>;
  /** At most `length` bytes from `offset`. Null when the file is missing. */
  readRange(name: string, offset: number, length: number): Promise<Uint8Array | null>;
  list(): Promise<string[]>;
  /** Does nothing when the file is missing. */
  remove(name: string): Promise<void>;
}
