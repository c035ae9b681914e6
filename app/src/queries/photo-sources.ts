import { useQueries } from '@tanstack/react-query';
import type { StoredLevel } from '@tidecall/core/reports/vocabulary';
import type { ImageSource } from 'expo-image';
import type { Engine } from '../engine/create-engine';
import { useEngine } from '../providers/services';

export interface ShownPhoto {
  id: string;
  reportId: string;
  stored: StoredLevel;
  /** Of the copy on this phone, if there is one. */
  fileName?: string;
}

async function findSource({ api, files }: Engine, photo: ShownPhoto, size?: 'thumb') {
  const { id, reportId, stored, fileName } = photo;
  const uri = fileName && (await files.uriOf(fileName));
  if (uri) return { uri };
  if (stored === 'none') return null;
  // One address serves the preview and later the full photo.
  const cacheKey = [id, stored, size].join();
  return { ...(await api.photoSource(reportId, id, size)), cacheKey } satisfies ImageSource;
}

/** The phone's own copy needs no signal, so it comes first. A source is null until a copy exists. */
export function usePhotoSources(photos: ShownPhoto[], size?: 'thumb') {
  const engine = useEngine();
  return useQueries({
    queries: photos.map((photo) => ({
      queryKey: ['photo-source', photo, size],
      queryFn: () => findSource(engine, photo, size),
      // A source holds an access token, which soon runs out.
      gcTime: 0,
    })),
  });
}
