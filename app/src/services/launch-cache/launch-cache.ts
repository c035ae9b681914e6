/** Values are not validated or migrated, so rename a key when its format changes. */
export type LaunchCacheKey = 'language' | 'contacts';

/**
 * Copies of what the first screens need from the database, which are read synchronously before it
 * is open. Each launch writes them again, so neither method throws.
 */
export interface LaunchCache {
  /** Empty if nothing has been written, or it can't be read. */
  read(key: LaunchCacheKey): string;
  write(key: LaunchCacheKey, text: string): void;
}
