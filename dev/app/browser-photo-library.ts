import { openPicker } from '@tidecall/app/src/services/photo-library/open-picker';
import type {
  PhotoLibrary,
  PickedPhoto,
} from '@tidecall/app/src/services/photo-library/photo-library';
import { readPickerExif } from './picker-exif';

async function toPickedPhoto({ uri }: { uri: string }): Promise<PickedPhoto> {
  const bytes = await (await fetch(uri)).arrayBuffer();
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return { uri, exif: readPickerExif(bytes), contentHash: btoa(String.fromCharCode(...digest)) };
}

/** The real picker, which in a browser leaves the metadata in the file. */
export const browserPhotoLibrary: PhotoLibrary = {
  pick: async (limit) =>
    Promise.all((await openPicker({ selectionLimit: limit })).map(toPickedPhoto)),
  recoverPicked: async () => [],
};
