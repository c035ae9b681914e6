import { listAllPhotos } from '@tidecall/core/reports/current-report';
import type { ListedPhoto } from '@tidecall/core/reports/request-schemas';
import type { StoredLevel } from '@tidecall/core/reports/vocabulary';
import { DAY_MS } from '@tidecall/core/time';
import type { DraftPhoto } from '../form/report-form';
import type { StoredReport } from './stored-report';

/** How long the phone keeps a full-size file after the server has stored it. */
export const FULL_SIZE_RETENTION_MS = 30 * DAY_MS;

/** The suffix of the file name given to a photo that another phone took. No such file exists. */
const REMOTE_FILE_SUFFIX = '.elsewhere';

const STAMP_FIELDS = ['takenAt', 'timeEstimated', 'lat', 'lng', 'locationEstimated'] as const;

type PhotoMetadata = Omit<ListedPhoto, 'replacesId'>;

export function toListedPhoto(photo: PhotoMetadata): PhotoMetadata {
  const { id, takenAt, timeEstimated, lat, lng, locationEstimated, width, height } = photo;
  return { id, takenAt, timeEstimated, lat, lng, locationEstimated, width, height };
}

export function toDraftPhoto(photo: PhotoMetadata, localPhotos: DraftPhoto[]): DraftPhoto {
  const localPhoto = localPhotos.find(({ id }) => id === photo.id);
  const remoteFileName = photo.id + REMOTE_FILE_SUFFIX;
  return {
    ...toListedPhoto(photo),
    fileName: localPhoto?.fileName ?? remoteFileName,
    previewFileName: localPhoto?.previewFileName ?? remoteFileName,
  };
}

const isRemote = ({ fileName }: DraftPhoto) => fileName.endsWith(REMOTE_FILE_SUFFIX);

/** Undefined for a photo that another phone took. */
export function findLocalPhoto(report: StoredReport, photoId: string): DraftPhoto | undefined {
  return report.localPhotos.find((photo) => photo.id === photoId && !isRemote(photo));
}

/** The copy of a file with the stamp that was submitted last. */
export function findLatestCopy(photos: DraftPhoto[], fileName: string): DraftPhoto | undefined {
  return photos.filter((photo) => photo.fileName === fileName).at(-1);
}

export function getStoredLevel({ server }: StoredReport, photoId: string): StoredLevel {
  return (server && listAllPhotos(server).find(({ id }) => id === photoId)?.stored) ?? 'none';
}

/** Adds submitted photos. The server stamps a photo once, so a changed stamp takes a new id. */
export function addLocalPhotos(
  report: StoredReport,
  photos: DraftPhoto[],
  createId: () => string,
): StoredReport {
  const newCopies = photos.flatMap((photo) => {
    if (isRemote(photo) || report.releasedFileNames.includes(photo.fileName)) return [];
    const latestCopy = findLatestCopy(report.localPhotos, photo.fileName);
    if (!latestCopy) return photo;
    const hasSameStamp = STAMP_FIELDS.every((name) => photo[name] === latestCopy[name]);
    return hasSameStamp ? [] : { ...photo, id: createId() };
  });
  return { ...report, localPhotos: [...report.localPhotos, ...newCopies] };
}

/** Gives each local photo that the server's record lists the stamp that it has there. */
export function adoptServerStamps(report: StoredReport): StoredReport {
  const localPhotos = report.localPhotos.map((photo) => {
    const listedPhoto = report.server?.photos.find(({ id }) => id === photo.id);
    return listedPhoto ? toDraftPhoto(listedPhoto, [photo]) : photo;
  });
  return { ...report, localPhotos };
}

/**
 * Keeps only the photos that the server or an update lists, with the stamps listed there. Call it
 * with no `pending`.
 */
export function pruneLocalPhotos(report: StoredReport): StoredReport {
  const { pendingUpdates, server, withdrawnPhotoIds } = report;
  const localPhotos = [
    ...(server ? listAllPhotos(server) : []),
    ...pendingUpdates.flatMap(({ request }) => request.photos),
  ]
    .filter(({ id }) => findLocalPhoto(report, id) && !withdrawnPhotoIds.includes(id))
    .map((photo) => toDraftPhoto(photo, report.localPhotos));
  const photoFaults = report.photoFaults.filter(({ photoId }) =>
    localPhotos.some(({ id }) => id === photoId),
  );
  return { ...report, localPhotos, photoFaults };
}

/** The full-size files that both the phone and the server have. */
function listRedundantFileNames(report: StoredReport): string[] {
  return report.localPhotos
    .filter(({ id }) => getStoredLevel(report, id) === 'full')
    .map(({ fileName }) => fileName)
    .filter((fileName) => !report.releasedFileNames.includes(fileName));
}

/** Restarts the retention period when the server stores a file, and releases files after it. */
export function applyRetention(
  before: StoredReport,
  after: StoredReport,
  serverTime: number,
): StoredReport {
  const fileNames = listRedundantFileNames(after);
  if (fileNames.length === 0) return { ...after, photosStoredAt: null };

  const earlierFileNames = listRedundantFileNames(before);
  const hasNewFile = fileNames.some((fileName) => !earlierFileNames.includes(fileName));
  if (hasNewFile || after.photosStoredAt === null) return { ...after, photosStoredAt: serverTime };
  if (after.pending || serverTime - after.photosStoredAt < FULL_SIZE_RETENTION_MS) return after;
  const releasedFileNames = [...after.releasedFileNames, ...fileNames];
  return { ...after, photosStoredAt: null, releasedFileNames };
}
