import { FAST_CLOCK_ALLOWANCE_MS, MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import type { ReportForm, UpdateForm } from '../../models/form/report-form';
import type { PhotoEvidence } from '../../models/position/pin-evidence';
import { useDevice, useEngine } from '../../providers/services';
import { isStorageFull } from '../../services/files/storage-full';
import type { PickedPhoto } from '../../services/photo-library/photo-library';
import { usePhotoPlacing } from '../position/use-photo-placing';
import { readGps, readTakenAt } from './read-exif';
import { storePhoto } from './store-photo';
import type { WithheldGps } from './withheld-gps-notice';

type IntakeProblem = 'storage_full' | 'unreadable' | 'shot_failed' | 'too_many';

interface Arrival
  extends Omit<PickedPhoto, 'exif'>, Pick<PhotoEvidence, 'origin' | 'gps' | 'isUndated'> {
  takenAt: number;
}

// One at a time keeps the photos in order, and only one full-size bitmap in memory.
const resizing = new Mutex();

function arrivalOf({ exif, ...file }: PickedPhoto): Arrival {
  const now = Date.now();
  const takenAt = readTakenAt(exif) ?? Infinity;
  const isUndated = takenAt > now + FAST_CLOCK_ALLOWANCE_MS;
  return {
    ...file,
    origin: 'library',
    gps: readGps(exif),
    takenAt: Math.min(takenAt, now),
    isUndated,
  };
}

/** Brings shots and picked photos into a draft, in the background. */
export function usePhotoIntake(form: ReportForm, updateForm: UpdateForm, cameraIsOn: boolean) {
  const { photoResizer, random } = useDevice();
  const { files } = useEngine();
  const place = usePhotoPlacing(cameraIsOn);
  const [arriving, setArriving] = useState<Promise<boolean>[]>([]);
  const [problem, setProblem] = useState<IntakeProblem>();
  const [withheld, setWithheld] = useState<WithheldGps[]>([]);
  const room = Math.max(0, MAX_PHOTOS - form.photos.length - arriving.length);

  async function keep({ uri, takenAt, readWithheldGps, ...evidence }: Arrival) {
    const stored = await storePhoto(uri, { photoResizer, files, random });
    const photo = { ...stored, takenAt: new Date(takenAt).toISOString() };
    updateForm((current) => place(current, { kind: 'added', photo, ...evidence }));
    if (readWithheldGps && !evidence.gps)
      setWithheld((all) => [...all, { fileName: photo.fileName, read: readWithheldGps }]);
  }

  function fail(error: unknown, otherwise: IntakeProblem) {
    setProblem(isStorageFull(error) ? 'storage_full' : otherwise);
  }

  function admit(arrival: Promise<Arrival>, failure: IntakeProblem) {
    const wasKept: Promise<boolean> = arrival
      .then((arrived) => resizing.runExclusive(() => keep(arrived)))
      .then(() => true)
      .catch((error) => {
        fail(error, failure);
        return false;
      })
      .finally(() => setArriving((all) => all.filter((other) => other !== wasKept)));
    setArriving((all) => [...all, wasKept]);
  }

  return {
    room,
    problem,
    withheld,
    addShot(shot: Promise<string>) {
      const takenAt = Date.now();
      setProblem(undefined);
      admit(
        shot.then((uri) => ({ uri, takenAt, origin: 'camera', gps: null })),
        'shot_failed',
      );
    },
    async addPicked(picking: Promise<PickedPhoto[]>) {
      try {
        const picked = await picking;
        if (picked.length > 0) setProblem(picked.length > room ? 'too_many' : undefined);
        for (const photo of picked.slice(0, room))
          admit(Promise.resolve(arrivalOf(photo)), 'unreadable');
      } catch (error) {
        fail(error, 'unreadable');
      }
    },
    /** Waits for the photos on their way in, and says whether every one was kept. */
    finish: async () => (await Promise.all(arriving)).every(Boolean),
  };
}
