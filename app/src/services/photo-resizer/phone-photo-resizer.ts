import { File } from 'expo-file-system';
import { createPhotoResizer } from './create-photo-resizer';

export const phonePhotoResizer = createPhotoResizer({
  readBytes: (uri) => new File(uri).bytes(),
  discard(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The system empties the cache in its own time.
    }
  },
});
