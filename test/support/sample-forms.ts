import { randomUUID } from 'node:crypto';
import type { ReportForm, DraftPhoto } from '@tidecall/app/src/models/form/report-form';
import { pinAt } from '@tidecall/app/src/models/position/pin';
import { newPinEvidence } from '@tidecall/app/src/models/position/pin-evidence';
import type { NodeDevice } from './node-device';

const SPOT = { lat: 22.17512, lng: 114.12534 };

/** A complete sighting with no photos. With a `status` and `photos` it is a complete incident. */
export function sampleForm(changes: Partial<ReportForm> = {}, now = Date.now()): ReportForm {
  return {
    status: 'sighting',
    setting: 'sea',
    group: 'cetacean',
    gear: null,
    speciesId: null,
    speciesHint: null,
    count: '1',
    activity: 'sailing',
    pin: pinAt({ ...SPOT, accuracyM: 12 }, 'fix'),
    pinEvidence: newPinEvidence(new Date(now)),
    observedAt: new Date(now).toISOString(),
    timeEstimated: false,
    notes: '',
    contactName: 'Mei Chan',
    contactPhone: '9123 4567',
    photos: [],
    ...changes,
  };
}

interface PhotoChoices {
  id?: string;
  full?: Uint8Array;
  preview?: Uint8Array;
}

/** A photo whose two files are on the device. Unless given bytes, each file holds its own name. */
export function keptPhoto(
  { files }: Pick<NodeDevice, 'files'>,
  choices: PhotoChoices = {},
): DraftPhoto {
  const { id = randomUUID(), full, preview } = choices;
  const [fileName, previewFileName] = [`${id}.jpg`, `${id}-preview.jpg`];
  files.kept.set(fileName, full ?? Buffer.from(fileName));
  files.kept.set(previewFileName, preview ?? Buffer.from(previewFileName));
  const size = { width: 2048, height: 1536 };
  const takenAt = '2027-01-07T04:30:00.000Z';
  const stamp = { takenAt, timeEstimated: false, ...SPOT, locationEstimated: false };
  return { id, fileName, previewFileName, ...stamp, ...size };
}
