import type { ListedPhoto } from '@tidecall/core/reports/request-schemas';
import type {
  Activity,
  AnimalGroup,
  Gear,
  Setting,
  SpeciesHint,
  Status,
} from '@tidecall/core/reports/vocabulary';
import type { Pin } from '../position/pin';
import type { PinEvidence } from '../position/pin-evidence';

/** What the reporter has entered so far, exactly as entered. It is stored as JSON. */
export interface ReportForm {
  status: Status;
  setting: Setting | null;
  /** True until the reporter chooses a setting: till then it follows the status. */
  isSettingImplied?: boolean;
  group: AnimalGroup | null;
  gear: Gear | null;
  speciesId: string | null;
  /** Set only when `speciesId` is null. */
  speciesHint: SpeciesHint | null;
  count: string;
  activity: Activity | null;
  pin: Pin | null;
  pinEvidence: PinEvidence;
  observedAt: string;
  /** True when `observedAt` is a guess. */
  timeEstimated: boolean;
  notes: string;
  contactName: string;
  contactPhone: string;
  photos: DraftPhoto[];
}

/** File names are relative, because iOS moves the documents folder on every update. */
export interface DraftPhoto extends ListedPhoto {
  fileName: string;
  previewFileName: string;
}

export type UpdateForm = (change: (form: ReportForm) => ReportForm) => void;

/** `gear` is asked, and sent, only for an entangled turtle. */
export function isGearAsked({ status, group }: Pick<ReportForm, 'status' | 'group'>): boolean {
  return status === 'entangled' && group === 'turtle';
}
