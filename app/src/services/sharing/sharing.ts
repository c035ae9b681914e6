import type { Coordinates } from '@tidecall/core/position/coordinates';
import type { AuthorisedSource } from '../api/tidecall-api';

export type SharedFileType = 'csv' | 'jpg';

/** Passes data to other apps. */
export interface Sharing {
  /** Downloads `source` as `<baseName>.<type>`, then opens the share sheet. Rejects if the download fails. */
  shareFile(source: AuthorisedSource, baseName: string, type: SharedFileType): Promise<void>;
  /** Deletes the files that `shareFile` has downloaded. */
  deleteSharedFiles(): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Rejects if no installed app shows maps. */
  openMapsApp(position: Coordinates, label: string): Promise<void>;
}
