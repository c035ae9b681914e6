import { chooseContact, type ChosenContact } from '@tidecall/core/content/choose-contact';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import { DEFAULT_REGION, regionOf } from '@tidecall/core/position/regions';
import type { Status } from '@tidecall/core/reports/vocabulary';
import { useContent } from '../../queries/content';

export interface HotlineNeed {
  /** Without one, the line for a live animal. */
  status?: Status;
  /** Without one, the default region's line. */
  pin?: Coordinates | null;
}

export function useHotline({ status = 'live_stranded', pin }: HotlineNeed): ChosenContact {
  const region = pin ? regionOf(pin) : DEFAULT_REGION;
  return chooseContact(useContent().contacts, { region, status });
}
