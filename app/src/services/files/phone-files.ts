import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { PhotoFiles } from './photo-files';

const folder = () => new Directory(Paths.document, 'report-photos');

function existing(name: string): File | null {
  const file = new File(folder(), name);
  return file.exists ? file : null;
}

export const phoneFiles: PhotoFiles = {
  async keep(temporaryUri, name) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).move(new File(folder(), name));
  },
  uriOf: async (name) => existing(name)?.uri ?? null,
  async uploadPart(name) {
    const file = existing(name);
    return file && { uri: file.uri, name, type: 'image/jpeg' };
  },
  getSize: async (name) => existing(name)?.size ?? null,
  async readRange(name, offset, length) {
    // File.slice would read the whole file, into a kind of Blob that React Native refuses.
    const handle = existing(name)?.open(FileMode.ReadOnly);
    if (!handle) return null;
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async list() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map(({ name }) => name);
  },
  remove: async (name) => existing(name)?.delete(),
};
