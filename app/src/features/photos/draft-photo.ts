import type { ListedPhoto } from '@tidecall/core/reports/request-schemas';

/** File names are relative, because iOS moves the documents folder on every update. */
export interface DraftPhoto extends ListedPhoto {
  fileName: string;
  previewFileName: string;
}
