// SQLite's words, then Android's, iOS's (POSIX and Cocoa) and a browser's.
const FULL =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|Code=640|QuotaExceeded/i;

/** Native modules give no common code for a full disk, only their own words. */
export function isStorageFull(error: unknown): boolean {
  return FULL.test(String(error));
}
