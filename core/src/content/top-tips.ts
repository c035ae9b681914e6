import {
  GEARS,
  SETTINGS,
  SPECIES_GROUPS,
  type AnimalGroup,
  type Gear,
  type Setting,
  type Status,
} from '../reports/vocabulary';
import type { GuidanceTip } from './schemas';
import type { TipKind } from './vocabulary';

const TOP = 3;

/** What the reporter has chosen so far; null is undecided. */
export interface Situation {
  status: Status;
  setting: Setting | null;
  group: AnimalGroup | null;
  gear: Gear | null;
}

function holdsThroughout(tip: GuidanceTip, { status, setting, group, gear }: Situation): boolean {
  const settings = setting ? [setting] : SETTINGS;
  const groups = group && group !== 'unknown' ? [group] : SPECIES_GROUPS;
  // Only a turtle is asked about gear, so an answer left over from one counts for nothing else.
  const gears = gear && group === 'turtle' ? [gear] : GEARS;
  const gearMatters = status === 'entangled' && group !== 'cetacean';
  return (
    tip.status === status &&
    settings.every((each) => tip.settings.includes(each)) &&
    groups.every((each) => tip.groups.includes(each)) &&
    (!gearMatters || gears.every((each) => tip.gears?.includes(each) ?? true))
  );
}

/** The first three do's and don'ts that are true however the undecided choices turn out. */
export function topTips(
  tips: readonly GuidanceTip[],
  situation: Situation,
): { dos: GuidanceTip[]; donts: GuidanceTip[] } {
  const ranked = tips
    .filter((tip) => holdsThroughout(tip, situation))
    .sort((a, b) => a.order - b.order);
  const top = (kind: TipKind) => ranked.filter((tip) => tip.kind === kind).slice(0, TOP);
  return { dos: top('do'), donts: top('dont') };
}
