import type { PhotoFiles } from '@tidecall/app/src/services/files/photo-files';
import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('tidecall-photos', 'files');
const objectUrls = new Map<string, string>();
const read = async (name: string) => (await get<Blob>(name, store)) ?? null;

/** IndexedDB stands in for the documents folder, so that photos survive a reload. */
export const browserFiles: PhotoFiles = {
  async keep(temporaryUri, name) {
    const response = await fetch(temporaryUri);
    await set(name, await response.blob(), store);
  },
  async uriOf(name) {
    const blob = await read(name);
    if (!blob) return null;
    const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
    objectUrls.set(name, url);
    return url;
  },
  uploadPart: read,
  getSize: async (name) => (await read(name))?.size ?? null,
  async readRange(name, offset, length) {
    const blob = await read(name);
    return blob && new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },
  list: () => keys<string>(store),
  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },
};
