import type { PhotoFiles } from '@tidecall/app/src/services/files/photo-files';

/** A cache, by uri, and a documents folder, by name. A uri that isn't cached holds its own text. */
export function memoryFiles() {
  const cache = new Map<string, Uint8Array>();
  const kept = new Map<string, Uint8Array>();
  const files: PhotoFiles = {
    async keep(temporaryUri, name) {
      kept.set(name, cache.get(temporaryUri) ?? Buffer.from(temporaryUri));
      cache.delete(temporaryUri);
    },
    uriOf: async (name) => (kept.has(name) ? `file:///documents/${name}` : null),
    async uploadPart(name) {
      const bytes = kept.get(name);
      return bytes ? new Blob([bytes as BlobPart], { type: 'image/jpeg' }) : null;
    },
    getSize: async (name) => kept.get(name)?.length ?? null,
    readRange: async (name, offset, length) =>
      kept.get(name)?.subarray(offset, offset + length) ?? null,
    list: async () => [...kept.keys()],
    remove: async (name) => void kept.delete(name),
  };
  return { ...files, cache, kept };
}
