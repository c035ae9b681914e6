import { openPicker } from '@tidecall/app/src/services/photo-library/open-picker';
import type { PhotoLibrary } from '@tidecall/app/src/services/photo-library/photo-library';
import { exifOfBytes } from './exif-of-bytes';

async function withExif({ uri }: { uri: string }) {
  return { uri, exif: exifOfBytes(await (await fetch(uri)).arrayBuffer()) };
}

/** The real picker, which in a browser leaves the metadata in the file. */
export const browserPhotoLibrary: PhotoLibrary = {
  pick: async (limit) => Promise.all((await openPicker(limit)).map(withExif)),
  recoverPicked: async () => [],
};
