import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import type { NewPhoto } from '../../models/position/photo-stamps';
import { useDevice, useEngine } from '../../providers/services';
import { isStorageFull } from '../../services/files/storage-full';
import type { PickedPhoto } from '../../services/photo-library/photo-library';
import { useFixAtShutter } from '../position/use-fixes';
import { isLocationAllowed } from '../position/use-location-access';
import type { PhotoList } from './photo-list';
import { readPhotoMetadata } from './read-exif';
import { storePhoto } from './store-photo';
import type { WithheldGps } from './withheld-gps-notice';

type IntakeProblem = 'storage_full' | 'unreadable' | 'shot_failed' | 'too_many' | 'duplicate';

/** A shot or a pick, still in its temporary file. */
interface IncomingPhoto extends Pick<PickedPhoto, 'uri' | 'readWithheldGps'> {
  takenAt: number;
  evidence: NewPhoto['evidence'];
}

interface PendingSave {
  contentHash?: string;
  isSaved: Promise<boolean>;
}

// One at a time keeps the photos in order, and only one large bitmap in memory.
const resizeMutex = new Mutex();
let allSaves: Promise<unknown> = Promise.resolve();

/** Resolves when every save begun so far has ended, also one that outlived its screen. */
export async function waitForPhotoSaves(): Promise<void> {
  await allSaves;
}

function toIncomingPick({ exif, contentHash, ...file }: PickedPhoto): IncomingPhoto {
  const now = Date.now();
  const { takenAt, ...position } = readPhotoMetadata(exif, now);
  const evidence = {
    ...position,
    origin: 'library',
    // With location denied, the reporter must confirm the pin.
    setsPin: isLocationAllowed(),
    isUndated: takenAt === null,
    contentHash,
  } as const;
  return { ...file, takenAt: takenAt ?? now, evidence };
}

function omitDuplicates(picked: PickedPhoto[], existing: { contentHash?: string }[]) {
  return picked.filter(
    ({ contentHash }, index) =>
      !contentHash ||
      [...existing, ...picked.slice(0, index)].every((other) => other.contentHash !== contentHash),
  );
}

/** Saves shots and picked photos in the background, and adds them to `list`. */
export function usePhotoIntake(list: PhotoList, isCameraOn: boolean) {
  const { photoResizer, random } = useDevice();
  const { files } = useEngine();
  const findFixAtShutter = useFixAtShutter(isCameraOn);
  const [pendingSaves, setPendingSaves] = useState<PendingSave[]>([]);
  const [problem, setProblem] = useState<IntakeProblem>();
  const [retryable, setRetryable] = useState<IncomingPhoto[]>([]);
  const [withheld, setWithheld] = useState<WithheldGps[]>([]);
  const freeSlotCount = Math.max(0, MAX_PHOTOS - list.photos.length - pendingSaves.length);

  async function savePhoto(incoming: IncomingPhoto) {
    const { uri, takenAt, evidence, readWithheldGps } = incoming;
    const stored = await storePhoto(uri, { photoResizer, files, random }).catch((error) => {
      if (isStorageFull(error)) setRetryable((all) => [...all, incoming]);
      else photoResizer.discard(uri);
      throw error;
    });
    const photo = { ...stored, takenAt: new Date(takenAt).toISOString() };
    const gps = evidence.origin === 'camera' ? findFixAtShutter(takenAt) : evidence.gps;
    list.dispatch({ kind: 'photo_added', photo, evidence: { ...evidence, gps } });
    if (readWithheldGps && !gps)
      setWithheld((all) => [...all, { fileName: photo.fileName, read: readWithheldGps }]);
  }

  function reportError(error: unknown, fallback: IntakeProblem): false {
    setProblem(isStorageFull(error) ? 'storage_full' : fallback);
    return false;
  }

  function enqueueSave(
    incoming: Promise<IncomingPhoto>,
    fallback: IntakeProblem,
    contentHash?: string,
  ) {
    const isSaved: Promise<boolean> = incoming
      .then((photo) => resizeMutex.runExclusive(() => savePhoto(photo)))
      .then(() => true)
      .catch((error) => reportError(error, fallback))
      .finally(() => setPendingSaves((all) => all.filter((save) => save.isSaved !== isSaved)));
    allSaves = allSaves.then(() => isSaved);
    setPendingSaves((all) => [...all, { isSaved, contentHash }]);
  }

  function enqueueFiles(photos: IncomingPhoto[]) {
    if (photos.length > freeSlotCount) setProblem('too_many');
    for (const photo of photos.slice(0, freeSlotCount))
      enqueueSave(Promise.resolve(photo), 'unreadable', photo.evidence.contentHash);
  }

  return {
    freeSlotCount,
    pendingCount: pendingSaves.length,
    problem,
    withheld,
    canRetry: retryable.length > 0,
    addShot(shot: Promise<string>) {
      const takenAt = Date.now();
      const evidence = { origin: 'camera', gps: null, setsPin: false } as const;
      setProblem(undefined);
      enqueueSave(
        shot.then((uri) => ({ uri, takenAt, evidence })),
        'shot_failed',
      );
    },
    async addPicked(picking: Promise<PickedPhoto[]>) {
      try {
        const picked = await picking;
        const unique = omitDuplicates(picked, [...list.evidence, ...pendingSaves]);
        if (picked.length > 0) setProblem(unique.length < picked.length ? 'duplicate' : undefined);
        enqueueFiles(unique.map(toIncomingPick));
      } catch (error) {
        reportError(error, 'unreadable');
      }
    },
    /** Saves again the photos that met a full disk. */
    retrySaves() {
      setProblem(undefined);
      setRetryable([]);
      enqueueFiles(retryable);
    },
    /** Resolves to whether every pending photo was saved. */
    waitForSaves: async () =>
      (await Promise.all(pendingSaves.map(({ isSaved }) => isSaved))).every(Boolean),
  };
}
