import type { AuthorisedSource } from '../api/tidecall-api';

export interface Sharing {
  /** Downloads the whole file, then opens the share sheet. Throws if the download fails. */
  shareCsv(source: AuthorisedSource, fileName: string): Promise<void>;
}
